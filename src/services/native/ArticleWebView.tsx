import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { BackHandler } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ArticleViewProps } from '../types';
import { articleRules } from './articleRules';

export function ArticleWebView({
  url,
  onVisit,
  onLoad,
  onError,
}: ArticleViewProps) {
  const view = useRef<WebView>(null);
  const canGoBack = useRef(false);

  // Android's back key retraces followed links first. The app bar's Back always leaves.
  useFocusEffect(
    useCallback(() => {
      const key = BackHandler.addEventListener('hardwareBackPress', () => {
        const retraces = canGoBack.current;
        // The web view skips pages that only redirected, and may then stay put. The next press leaves.
        canGoBack.current = false;
        if (retraces) {
          view.current?.goBack();
        }
        return retraces;
      });
      return () => key.remove();
    }, []),
  );

  return (
    <WebView
      {...articleRules({
        runInPage: script => view.current?.injectJavaScript(script),
        onError,
      })}
      ref={view}
      source={{ uri: url }}
      onLoad={onLoad}
      onNavigationStateChange={page => {
        canGoBack.current = page.canGoBack;
        onVisit?.(page.url);
      }}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
    />
  );
}
