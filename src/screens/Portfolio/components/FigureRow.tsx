import { View } from 'react-native';
import {
  AppText,
  ChangeFigure,
  Tag,
  Touchable,
  useStyles,
} from '../../../components';
import { portfolioStyles } from '../styles/Portfolio.styles';

interface Props {
  title: string;
  tag?: string;
  warning?: string;
  amount?: string;
  detail: string;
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
  detail,
  change,
  problem,
  note,
  beforeControl,
  ...press
}: Props) {
  const styles = useStyles(portfolioStyles);
  const spoken = [title, tag, warning, detail, amount, change, problem, note];
  return (
    <Touchable
      {...press}
      aria-label={spoken.filter(Boolean).join(', ')}
      contentStyle={[styles.rowContent, beforeControl && styles.beforeControl]}
    >
      <View style={styles.line}>
        <AppText weight="bold" style={styles.words}>
          {title}
        </AppText>
        {tag ? <Tag>{tag}</Tag> : null}
        {warning ? <Tag tone="warning">{warning}</Tag> : null}
        {amount ? (
          <AppText weight="bold" style={styles.figure}>
            {amount}
          </AppText>
        ) : null}
      </View>
      <View style={styles.line}>
        <AppText variant="small" color="secondaryText" style={styles.words}>
          {detail}
        </AppText>
        {change ? (
          <ChangeFigure variant="small" style={styles.figure}>
            {change}
          </ChangeFigure>
        ) : null}
      </View>
      {problem ? (
        <AppText variant="small" color="noticeText">
          {problem}
        </AppText>
      ) : null}
      {note ? (
        <AppText variant="small" numberOfLines={2}>
          {note}
        </AppText>
      ) : null}
    </Touchable>
  );
}
