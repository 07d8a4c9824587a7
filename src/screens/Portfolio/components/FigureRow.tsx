import { useWindowDimensions, View } from 'react-native';
import {
  AppText,
  ChangeFigure,
  Tag,
  Touchable,
  useStyles,
} from '../../../components';
import { NARROW_SCREEN, portfolioStyles } from '../styles/Portfolio.styles';

interface Props {
  title: string;
  tag?: string;
  warning?: string;
  amount?: string;
  /** Phrases, each kept on one line where it can be. */
  details: string[];
  /** A signed figure, shown under the amount. */
  change?: string;
  /** Why the row carries a warning. */
  problem?: string;
  note?: string;
  /** Whether a handle or a button follows it. */
  beforeControl?: boolean;
  testID: string;
  onPress(): void;
}

/** Words at the left, figures at the right. A line wraps sooner than cut a number short. */
export function FigureRow({
  title,
  tag,
  warning,
  amount,
  details,
  change,
  problem,
  note,
  beforeControl,
  ...press
}: Props) {
  const styles = useStyles(portfolioStyles);
  const variant =
    useWindowDimensions().width < NARROW_SCREEN ? 'caption' : 'small';
  const detail = details.join(' · ');
  const spoken = [title, tag, warning, detail, amount, change, problem, note];
  return (
    <Touchable
      {...press}
      aria-label={spoken.filter(Boolean).join(', ')}
      contentStyle={[styles.rowContent, beforeControl && styles.beforeControl]}
    >
      <View style={[styles.line, styles.apart]}>
        <View style={[styles.line, styles.words]}>
          <AppText weight="bold" style={styles.words}>
            {title}
          </AppText>
          {tag ? <Tag>{tag}</Tag> : null}
        </View>
        {amount ? (
          <AppText weight="bold" style={styles.words}>
            {amount}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.line, styles.apart]}>
        {details.map(phrase => (
          <AppText
            key={phrase}
            variant={variant}
            color="secondaryText"
            style={styles.words}
          >
            {phrase}
          </AppText>
        ))}
        {change ? (
          <ChangeFigure variant={variant} style={styles.words}>
            {change}
          </ChangeFigure>
        ) : null}
      </View>
      {warning ? (
        <View style={styles.line}>
          <Tag tone="warning">{warning}</Tag>
          {problem ? (
            <AppText variant={variant} color="noticeText" style={styles.words}>
              {problem}
            </AppText>
          ) : null}
        </View>
      ) : null}
      {note ? (
        <AppText variant={variant} numberOfLines={2}>
          {note}
        </AppText>
      ) : null}
    </Touchable>
  );
}
