import type { WebViewProps } from 'react-native-webview';
import { webHost } from '../../utils/webHost';

/** What a page fills its own frames from. None of it can lead to another app or a file. */
const PAGE_CONTENT = /^(about|blob|data):/i;
const SERVER_ERROR = 500;

const isWebPage = (url: string) => webHost(url) !== null;

interface Reader {
  runInPage(script: string): void;
  onError(): void;
}

/** Where an article may lead, and what counts as its failure. */
export function articleRules({ runInPage, onError }: Reader): WebViewProps {
  return {
    // A link outside this list is handed to whichever app claims it, so all are let through to be judged below.
    originWhitelist: ['*'],
    // iOS asks for every frame. Android leaves `isTopFrame` out.
    onShouldStartLoadWithRequest: ({ url, isTopFrame }) =>
      isWebPage(url) || (isTopFrame === false && PAGE_CONTENT.test(url)),
    // A new `source` would not do: the library ignores one that it has already had.
    onOpenWindow({ nativeEvent: { targetUrl } }) {
      if (isWebPage(targetUrl)) {
        runInPage(`location.assign(${JSON.stringify(targetUrl)}); true`);
      }
    },
    // On iOS these two open other apps without asking here first.
    allowsLinkPreview: false,
    dataDetectorTypes: ['none'],
    mediaCapturePermissionGrantType: 'deny',

    onError,
    // A 4xx reply is the site's own page, often a paywall or a check to pass.
    onHttpError: ({ nativeEvent }) =>
      nativeEvent.statusCode >= SERVER_ERROR && onError(),
    onContentProcessDidTerminate: onError,
    onRenderProcessGone: onError,
  };
}
