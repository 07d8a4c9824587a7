import { useEffect, useState, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { FailureView, useStyles, useTheme } from '../../components';
import { startApp } from '../../store/startApp';
import type { StoreHandle } from '../../store/types';
import { navigationStyles } from '../styles/navigation.styles';

/** A bare page, for what is shown outside any screen. */
export function Backdrop({ children }: { children?: ReactNode }) {
  const { dark } = useTheme();
  return (
    <View style={useStyles(navigationStyles).backdrop}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {children}
    </View>
  );
}

interface Props {
  handle: StoreHandle;
  children: ReactNode;
}

/** Shows its children, and starts the app's work, only once saved data has been read. */
export function StartupGate({ handle, children }: Props) {
  const [outcome, setOutcome] = useState<'loading' | 'ready' | Error>(
    'loading',
  );

  useEffect(() => {
    if (outcome === 'ready') {
      return handle.store.dispatch(startApp());
    }
    if (outcome === 'loading') {
      handle.load().then(() => setOutcome('ready'), setOutcome);
    }
  }, [handle, outcome]);

  if (outcome === 'ready') {
    return children;
  }
  return (
    <Backdrop>
      {outcome !== 'loading' && (
        <FailureView
          icon="database-alert-outline"
          title="Longwick could not start"
          message={outcome.message}
          onRetry={() => setOutcome('loading')}
        />
      )}
    </Backdrop>
  );
}
