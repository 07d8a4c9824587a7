import { useContext, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from '../AppText';
import { fieldStyles } from '../styles/Field.styles';
import { useTheme } from '../ThemeScope';
import { useStyles } from '../useStyles';
import { Field, type FieldProps } from './Field';
import { FocusedField } from './fieldInView';

export interface TextFieldProps
  extends FieldProps,
    Omit<TextInputProps, 'style'> {
  /** A unit shown after the text, such as a currency code. */
  suffix?: string;
  /** A button inside the box, at the right. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  suffix,
  accessory,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const { colors, dark } = useTheme();
  const styles = useStyles(fieldStyles);
  const [focused, setFocused] = useState(false);
  const frame = useRef<View>(null);
  const reportFocus = useContext(FocusedField);
  return (
    <Field ref={frame} label={label} error={error} hint={hint} style={style}>
      <View
        style={[
          styles.box,
          styles.line,
          input.editable === false ? styles.locked : focused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accentStrong}
          keyboardAppearance={dark ? 'dark' : 'light'}
          {...input}
          onFocus={event => {
            setFocused(true);
            reportFocus?.(frame.current);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            reportFocus?.(null);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {suffix ? (
          <AppText variant="small" color="secondaryText" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
        {accessory}
      </View>
    </Field>
  );
}
