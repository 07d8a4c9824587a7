import { View } from 'react-native';
import { AppText, PageCard, Icon, Row, useStyles } from '../../../components';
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
      <Row
        testID="search-result"
        aria-label={listed ? `${spoken}, in this list` : spoken}
        title={symbol}
        detail={name}
        onPress={() => onChoose(symbol)}
        trailing={
          <>
            {listed && (
              <Icon name="check-circle" size="sm" color="accentStrong" />
            )}
            <View style={styles.venue}>
              <AppText variant="small" weight="medium" align="right">
                {exchange}
              </AppText>
              <AppText variant="small" color="secondaryText" align="right">
                {TYPE_NAMES[type]}
              </AppText>
            </View>
          </>
        }
      />
    </PageCard>
  );
}
