import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppBar, AppBarTitle, type AppBarTitleProps } from './AppBar';
import { FocusedField, useFieldInView } from './fields/fieldInView';
import { pageStyles } from './styles/Page.styles';
import { ToastBar } from './ToastBar';
import { usePullToRefresh } from './usePullToRefresh';
import { useStyles } from './useStyles';

interface PageProps extends AppBarTitleProps {
  /** Icon buttons at the right of the app bar. */
  actions?: ReactNode;
  /** A row of buttons that stays in view, above the keyboard too. */
  footer?: ReactNode;
  /** An ad's place. It holds still when a toast comes or goes, so that it draws no stray taps. */
  banner?: ReactNode;
  children: ReactNode;
}

/** A screen's frame. Above the tabs it has a Back button, and keeps clear of the home bar and the keyboard. */
export function Page({
  actions,
  footer,
  banner,
  children,
  ...title
}: PageProps) {
  const styles = useStyles(pageStyles);
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) === undefined;
  const homeBar = aboveTabs ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={aboveTabs}
      keyboardVerticalOffset={-homeBar}
      style={styles.page}
    >
      <AppBar back={aboveTabs}>
        <AppBarTitle {...title} />
        {actions}
      </AppBar>
      <View style={styles.body}>{children}</View>
      <ToastBar />
      {banner}
      <View
        style={[
          Boolean(footer || homeBar) && styles.footer,
          { paddingBottom: homeBar },
        ]}
      >
        {footer && <View style={styles.buttons}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScrollBodyProps extends ScrollViewProps {
  onRefresh?(): Promise<unknown>;
}

/** A page's scrolling content, with the usual margins and gaps. */
export function ScrollBody({
  onRefresh,
  contentContainerStyle,
  children,
  ...rest
}: ScrollBodyProps) {
  const styles = useStyles(pageStyles);
  const { reportFocus, scrollProps, contentRef } = useFieldInView();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={styles.filling}
      {...scrollProps}
      {...rest}
    >
      <View
        ref={contentRef}
        style={[styles.filling, styles.scrolled, contentContainerStyle]}
      >
        <FocusedField value={reportFocus}>{children}</FocusedField>
      </View>
    </ScrollView>
  );
}

interface FormPageProps extends PageProps {
  /** Stays in view above the fields, however little room the keyboard leaves. */
  notice?: ReactNode;
}

/** A page of fields that scroll, with its buttons in a fixed footer. */
export function FormPage({ notice, children, ...page }: FormPageProps) {
  const styles = useStyles(pageStyles);
  return (
    <Page {...page}>
      {notice}
      <ScrollBody contentContainerStyle={styles.fields}>{children}</ScrollBody>
    </Page>
  );
}
