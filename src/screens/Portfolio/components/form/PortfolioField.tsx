import { useState } from 'react';
import { AppText, ChoiceSheet, Field, PickerBox } from '../../../../components';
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
  return (
    <Field label="Portfolio">
      {portfolios.length > 1 ? (
        <PickerBox
          icon="chevron-down"
          aria-label={`Portfolio: ${name}`}
          choosing={choosing}
          invalid={false}
          onPress={() => setChoosing(true)}
        >
          <AppText>{name}</AppText>
        </PickerBox>
      ) : (
        <AppText>{name}</AppText>
      )}
      <ChoiceSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title="Add to portfolio"
        choices={portfolios.map(portfolioChoice)}
        value={portfolio?.id ?? ''}
        onChoose={onChange}
      />
    </Field>
  );
}
