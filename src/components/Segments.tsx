import chunk from 'lodash/chunk';
import { View } from 'react-native';
import { AppText } from './AppText';
import { segmentStyles } from './styles/Segments.styles';
import { Touchable } from './Touchable';
import { useStyles } from './useStyles';

export interface Segment<T> {
  value: T;
  label: string;
  accessibilityLabel?: string;
  disabled?: boolean;
}

interface Props<T> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Segment<T>[];
  value: T;
  onChange(value: T): void;
  /** Breaks many options into rows of this many. */
  columns?: number;
}

/** Segmented buttons, of which the chosen one is tinted. */
export function Segments<T>({
  label,
  options,
  value,
  onChange,
  columns = options.length,
}: Props<T>) {
  const styles = useStyles(segmentStyles);
  return (
    <View role="group" aria-label={label} style={styles.frame}>
      {chunk(options, columns).map((line, lineIndex) => (
        <View
          key={lineIndex}
          style={[styles.line, lineIndex > 0 && styles.laterLine]}
        >
          {line.map((option, index) => {
            const chosen = option.value === value;
            return (
              <Touchable
                key={option.label}
                aria-label={option.accessibilityLabel ?? option.label}
                selected={chosen}
                disabled={option.disabled}
                onPress={() => onChange(option.value)}
                style={[styles.segment, index > 0 && styles.laterSegment]}
                contentStyle={[styles.content, chosen && styles.chosen]}
              >
                <AppText
                  variant="small"
                  align="center"
                  weight={chosen ? 'bold' : 'medium'}
                  color={chosen ? 'accentStrong' : 'secondaryText'}
                >
                  {option.label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}
