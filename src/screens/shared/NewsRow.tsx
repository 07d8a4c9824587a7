import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText, PageCard, Tag, Touchable, useStyles } from '../../components';
import type { NewsItem } from '../../contract/market';
import { useTimeText } from '../../hooks/useTimeText';
import { formatInstant } from '../../utils/formatDate';
import { newsRowStyles } from './styles/NewsRow.styles';

const HEADLINE_LINES = 4;
const SUMMARY_LINES = 3;

interface Props {
  item: NewsItem;
  /** The symbol that the screen is about, which needs no tag. */
  subject?: string;
}

/** One headline's card, which opens the article. */
export function NewsRow({ item, subject }: Props) {
  const navigation = useNavigation();
  const published = useTimeText(now => formatInstant(item.publishedAt, now));
  const styles = useStyles(newsRowStyles);
  const { url, source } = item;
  return (
    <PageCard flush>
      <Touchable
        testID="news-row"
        accessibilityHint="Opens the article"
        onPress={() => navigation.navigate('Article', { url, source })}
        contentStyle={styles.content}
      >
        <AppText weight="bold" numberOfLines={HEADLINE_LINES}>
          {item.headline}
        </AppText>
        {item.summary ? (
          <AppText
            variant="small"
            color="secondaryText"
            numberOfLines={SUMMARY_LINES}
          >
            {item.summary}
          </AppText>
        ) : null}
        <View style={styles.byline}>
          {item.symbol && item.symbol !== subject && <Tag>{item.symbol}</Tag>}
          <AppText
            variant="caption"
            weight="medium"
            numberOfLines={1}
            style={styles.source}
          >
            {source}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {published}
          </AppText>
        </View>
      </Touchable>
    </PageCard>
  );
}
