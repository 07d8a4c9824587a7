import { Provider as StoreProvider } from 'react-redux';
import { KitProvider } from './src/components';
import { useAppSelector } from './src/hooks/useStore';
import { CrashBoundary } from './src/navigation/components/CrashBoundary';
import { Backdrop, StartupGate } from './src/navigation/components/StartupGate';
import { Routes } from './src/navigation/Routes';
import { ServicesProvider } from './src/services/ServicesContext';
import type { Services } from './src/services/types';
import { selectSettings } from './src/store/settings';
import type { StoreHandle } from './src/store/types';

function ThemedApp({ handle }: { handle: StoreHandle }) {
  const theme = useAppSelector(state => selectSettings(state).theme);
  return (
    <KitProvider theme={theme}>
      <CrashBoundary Frame={Backdrop}>
        <StartupGate handle={handle}>
          <Routes />
        </StartupGate>
      </CrashBoundary>
    </KitProvider>
  );
}

interface Props {
  services: Services;
  /** The entry point opens the store, since it shares it with the background task. */
  handle: StoreHandle;
}

export default function App({ services, handle }: Props) {
  return (
    <ServicesProvider value={services}>
      <StoreProvider store={handle.store}>
        <ThemedApp handle={handle} />
      </StoreProvider>
    </ServicesProvider>
  );
}
