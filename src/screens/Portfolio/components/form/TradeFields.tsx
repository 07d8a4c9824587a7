import { useMemo } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../../components';
import { sharesAt, type Side } from '../../../../ledger';
import { formatQuantity } from '../../../../utils/format';
import type { FieldsProps } from '../../form/useEntryForm';
import { formStyles } from '../../styles/TransactionForm.styles';
import { useMoney } from '../../useMoney';
import { NumberField } from './NumberField';

interface Props extends FieldsProps {
  symbol: string;
  /** The book that a Sell or Cover draws on. */
  closes: Side | undefined;
}

export function TradeFields({ form, context, symbol, closes }: Props) {
  const { ledger, place, lastPrice } = context;
  const styles = useStyles(formStyles);
  const money = useMoney(place.currency, symbol);
  const open = useMemo(
    () => closes && formatQuantity(sharesAt(ledger, place)[closes]),
    [ledger, place, closes],
  );
  return (
    <>
      <View style={styles.pair}>
        <NumberField
          form={form}
          name="quantity"
          label="Quantity"
          hint={open && `${open} ${closes === 'long' ? 'held' : 'sold short'}`}
        />
        <NumberField
          form={form}
          name="price"
          label="Price"
          suffix={place.currency}
          hint={lastPrice ? `Last ${money.price(lastPrice)}` : undefined}
        />
      </View>
      <View style={styles.pair}>
        <NumberField
          form={form}
          name="fee"
          label="Fee"
          placeholder="0"
          suffix={place.currency}
        />
      </View>
    </>
  );
}
