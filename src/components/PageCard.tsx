import { View, type ViewProps } from 'react-native';
import { cardStyles } from './styles/PageCard.styles';
import { useStyles } from './useStyles';

interface Props extends ViewProps {
  /** Drops the padding, for a card of rows. */
  flush?: boolean;
}

export function PageCard({ flush, style, ...rest }: Props) {
  const styles = useStyles(cardStyles);
  return (
    <View {...rest} style={[styles.card, !flush && styles.padded, style]} />
  );
}
