import { View } from 'react-native';
import {
  AppText,
  PageCard,
  ChangeFigure,
  Divider,
  LargeFigure,
  Tag,
  useStyles,
} from '../../../components';
import { portfolioStyles } from '../styles/Portfolio.styles';

export interface Figure {
  label: string;
  text: string;
  /** Colours it as a gain or a loss. */
  signed?: boolean;
  partial?: boolean;
}

function spoken({ label, text, partial }: Figure) {
  return {
    accessible: true,
    role: 'group',
    'aria-label': `${label}: ${text}${partial ? ', partial' : ''}`,
  } as const;
}

function PartialTag({ figure }: { figure: Figure }) {
  return figure.partial ? <Tag tone="warning">Partial</Tag> : null;
}

function Headline({ main, change }: Record<'main' | 'change', Figure>) {
  const styles = useStyles(portfolioStyles);
  return (
    <View>
      <View {...spoken(main)}>
        <View style={styles.line}>
          <AppText variant="label" color="secondaryText">
            {main.label}
          </AppText>
          <PartialTag figure={main} />
        </View>
        <LargeFigure>{main.text}</LargeFigure>
      </View>
      <View {...spoken(change)} style={styles.line}>
        <ChangeFigure style={styles.words}>{change.text}</ChangeFigure>
        <View style={styles.line}>
          <AppText variant="small" color="secondaryText">
            {change.label}
          </AppText>
          <PartialTag figure={change} />
        </View>
      </View>
    </View>
  );
}

function Cell({ figure }: { figure: Figure }) {
  const styles = useStyles(portfolioStyles);
  const Amount = figure.signed ? ChangeFigure : AppText;
  return (
    <View {...spoken(figure)} style={styles.cell}>
      <View style={styles.line}>
        <AppText variant="caption" color="secondaryText">
          {figure.label}
        </AppText>
        <PartialTag figure={figure} />
      </View>
      <Amount weight="bold">{figure.text}</Amount>
    </View>
  );
}

interface Props {
  headline?: Record<'main' | 'change', Figure>;
  figures: Figure[];
  footnote?: string;
  testID?: string;
}

/** One large figure over a grid of smaller ones. */
export function FigureCard({ headline, figures, footnote, testID }: Props) {
  const styles = useStyles(portfolioStyles);
  return (
    <PageCard testID={testID} style={styles.card}>
      {headline && (
        <>
          <Headline {...headline} />
          <Divider />
        </>
      )}
      <View style={styles.grid}>
        {figures.map(figure => (
          <Cell key={figure.label} figure={figure} />
        ))}
      </View>
      {footnote ? (
        <AppText variant="caption" color="secondaryText">
          {footnote}
        </AppText>
      ) : null}
    </PageCard>
  );
}
