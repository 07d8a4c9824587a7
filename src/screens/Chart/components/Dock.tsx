import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../../components';
import { dockStyles } from '../styles/Dock.styles';

interface Props {
  label: string;
  landscape: boolean;
  /** Above the buttons, or beside them in landscape. */
  strip: ReactNode;
  children: ReactNode;
}

/** The controls under the plot. Its height is fixed, so changing them never resizes the plot under a finger. */
export function Dock({ label, landscape, strip, children }: Props) {
  const styles = useStyles(dockStyles);
  const { left, right, bottom } = useSafeAreaInsets();
  const clear = {
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: bottom,
  };
  return (
    <View style={[landscape && styles.sideBySide, clear]}>
      <View style={[styles.strip, landscape && styles.stripBeside]}>
        {strip}
      </View>
      <View
        role="toolbar"
        aria-label={label}
        style={[
          styles.buttons,
          landscape ? styles.buttonsBeside : styles.buttonsBelow,
        ]}
      >
        {children}
      </View>
    </View>
  );
}
