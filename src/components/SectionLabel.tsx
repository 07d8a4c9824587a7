import { AppText } from './AppText';
import { cardStyles } from './styles/PageCard.styles';
import { useStyles } from './useStyles';

export function SectionLabel({ children }: { children: string }) {
  const styles = useStyles(cardStyles);
  return (
    <AppText
      variant="label"
      color="secondaryText"
      role="heading"
      aria-level={2}
      style={styles.sectionLabel}
    >
      {children}
    </AppText>
  );
}
