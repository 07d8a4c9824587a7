import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import type { Services } from './services/types';
import { runBackgroundCheck } from './store/alerts/runBackgroundCheck';
import { openStore } from './store/openStore';

/** The screens and the background task share one store, whichever of them the system starts first. */
export function launchApp(services: Services): void {
  const handle = openStore(services);
  services.background.register(() => runBackgroundCheck(handle));
  const Root = () => <App services={services} handle={handle} />;
  AppRegistry.registerComponent(name, () => Root);
}
