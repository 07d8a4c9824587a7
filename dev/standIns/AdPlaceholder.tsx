import { StyleSheet, Text, View } from 'react-native';
import type { AdBannerProps } from '../../src/services/types';
import { themes } from '../../src/theme';

const BANNER_HEIGHT = 50;
const { colors, font, fontSize } = themes.dark;

const styles = StyleSheet.create({
  banner: {
    height: BANNER_HEIGHT,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.border,
  },
  label: {
    color: colors.text,
    fontFamily: font.regular,
    fontSize: fontSize.xs,
  },
});

export function AdPlaceholder({ consent }: AdBannerProps) {
  return (
    <View testID="ad-banner" style={styles.banner}>
      <Text style={styles.label}>
        {consent ? 'Sample ad, personalised' : 'Sample ad'}
      </Text>
    </View>
  );
}
