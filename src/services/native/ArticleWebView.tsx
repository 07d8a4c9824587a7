import { useState } from 'react';
import { WebView } from 'react-native-webview';
import { webHost } from '../../utils/webHost';
import type { ArticleViewProps } from '../types';

const isWebPage = (url: string) => webHost(url) !== null;

/** A link outside this list is handed to whichever app claims it, so the list lets all through to be judged here. */
const EVERY_ORIGIN = ['*'];

export function ArticleWebView({ url, onLoad, onError }: ArticleViewProps) {
  const [followedLink, setFollowedLink] = useState<string>();
  return (
    <WebView
      source={{ uri: followedLink ?? url }}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={request => isWebPage(request.url)}
      onOpenWindow={({ nativeEvent: { targetUrl } }) =>
        isWebPage(targetUrl) && setFollowedLink(targetUrl)
      }
      onLoad={onLoad}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      allowsInlineMediaPlayback
    />
  );
}
