import { View } from 'react-native';
import {
  AppText,
  PageCard,
  Tag,
  Touchable,
  useStyles,
} from '../../../components';
import type { Listing } from '../../../contract/market';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsInList } from '../../../store/watch';
import { searchStyles } from '../styles/Search.styles';

const TYPE_NAMES = { stock: 'Stock', fx: 'Currency' };

interface Props {
  listing: Listing;
  /** The list that it would join, if any. */
  listId?: string;
  onChoose(symbol: string): void;
}

export function ListingRow({ listing, listId, onChoose }: Props) {
  const { symbol, name, exchange, type } = listing;
  const styles = useStyles(searchStyles);
  const listed = useAppSelector(
    state => listId !== undefined && selectIsInList(state, listId, symbol),
  );
  const spoken = [symbol, name, exchange, TYPE_NAMES[type]].join(', ');
  return (
    <PageCard flush>
      <Touchable
        testID="search-result"
        aria-label={listed ? `${spoken}, in this list` : spoken}
        onPress={() => onChoose(symbol)}
        contentStyle={styles.listing}
      >
        <View style={[styles.line, styles.wrapping]}>
          <AppText weight="bold" style={styles.shrinking}>
            {symbol}
          </AppText>
          {listed && <Tag>In list</Tag>}
          <AppText
            variant="small"
            weight="medium"
            align="right"
            style={styles.exchange}
          >
            {exchange}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="small" color="secondaryText" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="small" color="secondaryText">
            {TYPE_NAMES[type]}
          </AppText>
        </View>
      </Touchable>
    </PageCard>
  );
}
