import type { ReactNode, Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../AppText';
import { fieldStyles } from '../styles/Field.styles';
import { useStyles } from '../useStyles';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Any control, with its label above and its error below. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
  ref,
}: FieldProps & { children: ReactNode; ref?: Ref<View> }) {
  const styles = useStyles(fieldStyles);
  return (
    <View ref={ref} style={[styles.field, style]}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText
          variant="small"
          color="downText"
          role="alert"
          aria-live="polite"
        >
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="small" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
