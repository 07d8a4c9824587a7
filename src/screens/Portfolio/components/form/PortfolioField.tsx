import { useState } from 'react';
import { PageCard, ChoiceSheet, Field, Row } from '../../../../components';
import { useAppSelector } from '../../../../hooks/useStore';
import {
  FIRST_PORTFOLIO_NAME,
  selectPortfolios,
} from '../../../../store/portfolio';
import type { Portfolio } from '../../../../types';
import { portfolioChoice } from '../../helpers';

interface Props {
  /** Undefined while there is none: saving then makes the first. */
  portfolio: Portfolio | undefined;
  onChange(id: string): void;
}

/** Says which portfolio the transaction goes into, and offers any others. */
export function PortfolioField({ portfolio, onChange }: Props) {
  const portfolios = useAppSelector(selectPortfolios);
  const [choosing, setChoosing] = useState(false);
  const name = portfolio?.name ?? FIRST_PORTFOLIO_NAME;
  const several = portfolios.length > 1;
  return (
    <Field label="Portfolio">
      <PageCard flush>
        <Row
          icon="briefcase-outline"
          title={name}
          aria-label={`Portfolio: ${name}`}
          chevron={several}
          onPress={several ? () => setChoosing(true) : undefined}
        />
        <ChoiceSheet
          open={choosing}
          onClose={() => setChoosing(false)}
          title="Add to portfolio"
          choices={portfolios.map(portfolioChoice)}
          value={portfolio?.id ?? ''}
          onChoose={onChange}
        />
      </PageCard>
    </Field>
  );
}
