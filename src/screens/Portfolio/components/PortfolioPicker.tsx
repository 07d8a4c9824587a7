import { useState } from 'react';
import {
  ChoiceSheet,
  ConfirmSheet,
  NameSheet,
  type MenuAction,
} from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { deviceChanged } from '../../../store/deviceSlice';
import {
  changePortfolio,
  createPortfolio,
  deletePortfolio,
  selectPortfolios,
} from '../../../store/portfolio';
import { selectCanAddPortfolio } from '../../../store/premium/selectors';
import type { Portfolio } from '../../../types';
import { usePremiumPrompt } from '../../shared/PremiumPrompt';
import { CURRENCIES, portfolioChoice } from '../helpers';
import { CurrencyField } from './CurrencyField';

const BASE_CURRENCY_HINT = 'Totals are shown in it, at current rates.';

type Task = 'rename' | 'currency' | 'delete';

interface TaskProps {
  portfolio: Portfolio;
  task: Task | null;
  onClose(): void;
}

function TaskSheets({ portfolio, task, onClose }: TaskProps) {
  const dispatch = useAppDispatch();
  const { id } = portfolio;
  return (
    <>
      <NameSheet
        open={task === 'rename'}
        onClose={onClose}
        title="Rename portfolio"
        initialName={portfolio.name}
        submitLabel="Save"
        onSubmit={name => dispatch(changePortfolio(id, { name }))}
      />
      <ChoiceSheet
        open={task === 'currency'}
        onClose={onClose}
        title="Base currency"
        subtitle={BASE_CURRENCY_HINT}
        choices={CURRENCIES}
        value={portfolio.baseCurrency}
        onChoose={baseCurrency =>
          dispatch(changePortfolio(id, { baseCurrency }))
        }
      />
      <ConfirmSheet
        open={task === 'delete'}
        onClose={onClose}
        title={`Delete “${portfolio.name}”?`}
        message="All of its transactions go with it. This cannot be undone."
        confirmLabel="Delete"
        destructive
        onConfirm={() => dispatch(deletePortfolio(id))}
      />
    </>
  );
}

interface Props {
  open: boolean;
  onClose(): void;
  current: Portfolio | undefined;
}

/** Chooses a portfolio, and leads to making one or changing the current one. */
export function PortfolioPicker({ open, onClose, current }: Props) {
  const dispatch = useAppDispatch();
  const portfolios = useAppSelector(selectPortfolios);
  const hasRoom = useAppSelector(selectCanAddPortfolio);
  const premium = usePremiumPrompt();
  const [creating, setCreating] = useState(false);
  const [baseCurrency, setBaseCurrency] = useState(CURRENCIES[0].value);
  // With the id, a sync that replaces the current portfolio cannot redirect the task.
  const [begun, setBegun] = useState<{ task: Task; id?: string } | null>(null);
  const begin = (task: Task) => () => setBegun({ task, id: current?.id });

  const create: MenuAction = {
    label: 'New portfolio',
    icon: 'plus',
    onPress: () => (hasRoom ? setCreating(true) : premium.show('portfolios')),
  };
  const changes: MenuAction[] = [
    {
      label: 'Rename portfolio',
      icon: 'pencil-outline',
      onPress: begin('rename'),
    },
    {
      label: 'Change base currency',
      icon: 'cash-multiple',
      onPress: begin('currency'),
    },
    {
      label: 'Delete portfolio',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: begin('delete'),
    },
  ];

  return (
    <>
      <ChoiceSheet
        open={open}
        onClose={onClose}
        title="Portfolios"
        choices={portfolios.map(portfolioChoice)}
        value={current?.id ?? null}
        onChoose={portfolioId => dispatch(deviceChanged({ portfolioId }))}
        actions={current ? [create, ...changes] : [create]}
      />
      <NameSheet
        open={creating}
        onClose={() => setCreating(false)}
        title="New portfolio"
        placeholder="e.g. Retirement"
        submitLabel="Create"
        onSubmit={name => dispatch(createPortfolio({ name, baseCurrency }))}
      >
        <CurrencyField
          label="Base currency"
          hint={BASE_CURRENCY_HINT}
          value={baseCurrency}
          onChange={setBaseCurrency}
        />
      </NameSheet>
      {current && (
        <TaskSheets
          portfolio={current}
          task={begun?.id === current.id ? begun.task : null}
          onClose={() => setBegun(null)}
        />
      )}
      {premium.prompt}
    </>
  );
}
