import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  AppText,
  Icon,
  Touchable,
  useStyles,
  type MenuAction,
} from '../../../components';
import { detailsStyles } from '../styles/Details.styles';
import { AddToListSheet } from './AddToListSheet';

function Tile({ icon, label, onPress }: MenuAction) {
  const styles = useStyles(detailsStyles);
  return (
    <Touchable
      onPress={onPress}
      style={styles.tile}
      contentStyle={styles.tileContent}
    >
      <Icon name={icon} color="accentStrong" />
      <AppText
        variant="caption"
        weight="bold"
        color="accentStrong"
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function SymbolActions({ symbol }: { symbol: string }) {
  const navigation = useNavigation();
  const [choosingList, setChoosingList] = useState(false);
  return (
    <>
      <Tile
        icon="playlist-plus"
        label="Add to list"
        onPress={() => setChoosingList(true)}
      />
      <Tile
        icon="briefcase-plus-outline"
        label="Add transaction"
        onPress={() => navigation.navigate('TransactionEntry', { symbol })}
      />
      <Tile
        icon="bell-plus-outline"
        label="Set alert"
        onPress={() => navigation.navigate('AlertEntry', { symbol })}
      />
      <AddToListSheet
        symbol={symbol}
        open={choosingList}
        onClose={() => setChoosingList(false)}
      />
    </>
  );
}
