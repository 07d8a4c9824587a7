import round from 'lodash/round';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AppText, useStyles } from '../../../../components';
import {
  cashFlow,
  faultInTerms,
  NO_TERMS,
  sharesAround,
  SIDES,
  type Terms,
} from '../../../../ledger';
import { formatQuantity, NO_VALUE } from '../../../../utils/format';
import { entrySchema } from '../../form/entryValues';
import type { EntryContext } from '../../form/useEntryContext';
import type { FieldsProps } from '../../form/useEntryForm';
import { counted } from '../../../../utils/counted';
import { formStyles } from '../../styles/TransactionForm.styles';
import { useMoney } from '../../useMoney';

/** The characters that fit beside Save on the narrowest phone, at each size. */
const FITS = { body: 18, small: 21 };
const PREVIEW_DECIMALS = 4;

function sizeFor({ length }: string) {
  if (length <= FITS.body) {
    return 'body';
  }
  return length <= FITS.small ? 'small' : 'caption';
}

/** Drops the long tail that a ratio such as 1:3 leaves. */
const roughly = (shares: number) =>
  shares < 1 ? shares : round(shares, PREVIEW_DECIMALS);

function Shown({ label, text }: Record<'label' | 'text', string>) {
  return (
    <View
      accessible
      testID="entry-outcome"
      style={useStyles(formStyles).outcome}
    >
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText variant={sizeFor(text)} weight="bold">
        {text}
      </AppText>
    </View>
  );
}

function SplitOutcome({
  terms: { ratioTo, ratioFrom },
  context: { ledger, place },
}: {
  terms: Terms;
  context: EntryContext;
}) {
  const shares = useMemo(
    () =>
      sharesAround(ledger, {
        ...place,
        ...NO_TERMS,
        type: 'Split',
        ratioTo,
        ratioFrom,
      }),
    [ledger, place, ratioTo, ratioFrom],
  );
  const lines =
    shares &&
    SIDES.filter(side => shares.before[side] > 0).map(side => {
      const before = formatQuantity(roughly(shares.before[side]));
      const after = counted(roughly(shares.after[side]), 'share');
      return `${before} → ${after}${side === 'short' ? ' short' : ''}`;
    });
  return (
    <Shown
      label={`${ratioTo}:${ratioFrom} split`}
      text={lines ? lines.join('\n') || 'No shares held then' : NO_VALUE}
    />
  );
}

/** What saving would do, kept up as the user types. */
export function Outcome({ form, context }: FieldsProps) {
  const money = useMoney(context.place.currency);
  const { data } = entrySchema.safeParse(useWatch({ control: form.control }));
  if (!data || faultInTerms(data)) {
    return <Shown label="Total" text={NO_VALUE} />;
  }
  if (data.type === 'Split') {
    return <SplitOutcome terms={data} context={context} />;
  }
  const cash = cashFlow(data);
  const direction = cash < 0 ? ' paid' : cash > 0 ? ' received' : '';
  return (
    <Shown label={`Total${direction}`} text={money.amount(Math.abs(cash))} />
  );
}
