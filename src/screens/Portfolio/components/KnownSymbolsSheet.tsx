import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Row, Sheet, TextField, useStyles } from '../../../components';
import { useAppSelector } from '../../../hooks/useStore';
import { selectQuotes } from '../../../store/market/selectors';
import { selectKnownSymbols } from '../../../store/portfolio';
import { portfolioStyles } from '../styles/Portfolio.styles';

const MOST_LISTED = 30;

interface Chooses {
  onChoose(symbol: string): void;
}

function Matches({ filter, onChoose }: Chooses & { filter: string }) {
  const styles = useStyles(portfolioStyles);
  const quotes = useAppSelector(selectQuotes);
  const wanted = filter.trim().toUpperCase();
  const matches = useAppSelector(selectKnownSymbols).filter(symbol =>
    `${symbol} ${quotes[symbol]?.name ?? ''}`.toUpperCase().includes(wanted),
  );
  const unlisted = matches.length - MOST_LISTED;
  return (
    <>
      {matches.slice(0, MOST_LISTED).map(symbol => (
        <Row
          key={symbol}
          title={symbol}
          detail={quotes[symbol]?.name}
          onPress={() => onChoose(symbol)}
        />
      ))}
      <View style={styles.list}>
        <AppText variant="small" color="secondaryText">
          {unlisted > 0
            ? `Type to find the other ${unlisted}.`
            : 'Search is offline. Any other symbol needs a connection.'}
        </AppText>
      </View>
    </>
  );
}

interface Props extends Chooses {
  open: boolean;
  onClose(): void;
}

/** Stands in for Search while that cannot be reached. */
export function KnownSymbolsSheet({ open, onClose, onChoose }: Props) {
  const [filter, setFilter] = useState('');
  function close() {
    setFilter('');
    onClose();
  }
  return (
    <Sheet
      open={open}
      onClose={close}
      title="Symbols on this phone"
      tall
      flush
      header={
        <TextField
          label="Symbol or name"
          autoCapitalize="characters"
          autoCorrect={false}
          value={filter}
          onChangeText={setFilter}
        />
      }
    >
      <Matches
        filter={filter}
        onChoose={symbol => {
          close();
          onChoose(symbol);
        }}
      />
    </Sheet>
  );
}
