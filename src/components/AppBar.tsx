import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { appBarStyles } from './styles/AppBar.styles';
import { Touchable } from './Touchable';
import { useStyles } from './useStyles';

const LARGEST_TITLE_SCALE = 1.4;
/** About as many characters as a small phone fits on one line. More are set smaller. */
const SHORT_TITLE = 18;

/** A notice about the whole app. It is shown under every app bar. */
export const AppWideNotice = createContext<ReactNode>(null);

function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      label="Back"
      color="onAppBar"
      onPress={navigation.goBack}
    />
  );
}

interface AppBarProps {
  back?: boolean;
  /** As low as its buttons allow, for landscape. */
  dense?: boolean;
  children: ReactNode;
}

/** The solid bar at the top of a screen. It lays its children out in a row. */
export function AppBar({ back, dense, children }: AppBarProps) {
  const styles = useStyles(appBarStyles);
  const { top, left, right } = useSafeAreaInsets();
  const notice = useContext(AppWideNotice);
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <>
      <View style={[styles.bar, sides, { paddingTop: top }]}>
        <View style={[styles.row, dense && styles.dense]}>
          {back && <BackButton />}
          {children}
        </View>
      </View>
      {notice && <View style={sides}>{notice}</View>}
    </>
  );
}

export interface AppBarTitleProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button with a caret. `label` says what it chooses. */
  picker?: { label: string; onPress(): void };
}

export function AppBarTitle({ title, subtitle, picker }: AppBarTitleProps) {
  const styles = useStyles(appBarStyles);
  const fit = { numberOfLines: 2, maxFontSizeMultiplier: LARGEST_TITLE_SCALE };
  const usualVariant = subtitle ? 'heading' : 'title';
  const words = (
    <View style={styles.words}>
      <AppText
        {...fit}
        role="heading"
        variant={title.length > SHORT_TITLE ? 'body' : usualVariant}
        weight="bold"
        color="onAppBar"
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText {...fit} variant="caption" color="onAppBarMuted">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
  return (
    <View style={styles.title}>
      {picker ? (
        <Touchable
          aria-label={`${picker.label}: ${title}`}
          onPress={() => picker.onPress()}
          style={styles.picker}
          contentStyle={styles.pickerContent}
        >
          {words}
          <Icon name="chevron-down" color="onAppBar" />
        </Touchable>
      ) : (
        words
      )}
    </View>
  );
}
