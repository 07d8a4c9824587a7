import * as NativeFiles from '@dr.pogodin/react-native-fs';
import * as Notifee from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import trimEnd from 'lodash/trimEnd';
import { Linking, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import * as Keychain from 'react-native-keychain';
import type { Services } from '../types';
import { AndroidDateChooser } from './AndroidDateChooser';
import { ArticleWebView } from './ArticleWebView';
import { createBackgroundChecks } from './backgroundChecks';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { fetchWithoutTimers } from './fetchWithoutTimers';
import { createPhoneFiles } from './files';
import { IosDateChooser } from './IosDateChooser';
import { createNotifier } from './notifier';
import { createKeychainTokens } from './tokens';
import { createVisibility } from './visibility';

interface BuildSettings {
  backendUrl: string;
  sentryDsn?: string;
}

export function createPhoneServices(settings: BuildSettings): Services {
  const crashes = createCrashReporter(settings.sentryDsn);
  const url = trimEnd(settings.backendUrl, '/');
  const keyValue = createAsyncStorage('longwick');
  const visible = createVisibility();
  const online = createConnectivity(visible);
  return {
    backend: { url, fetch: fetchWithoutTimers },
    files: createPhoneFiles(NativeFiles),
    keyValue,
    online,
    visible,
    clock: { now: Date.now },
    tokens: createKeychainTokens(Keychain),
    notifier: createNotifier(Notifee, { Platform, Linking, keyValue }),
    background: createBackgroundChecks(BackgroundFetch, {
      os: Platform.OS,
      visible,
      online,
      crashes,
    }),
    crashes,
    billing: null,
    ArticleView: ArticleWebView,
    DateChooser: Platform.OS === 'ios' ? IosDateChooser : AndroidDateChooser,
    AdBanner: null,
  };
}
