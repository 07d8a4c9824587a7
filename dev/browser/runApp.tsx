import { createRoot } from 'react-dom/client';
import App from '../../App';
import { runBackgroundCheck } from '../../src/store/alerts/runBackgroundCheck';
import { openStore } from '../../src/store/openStore';
import { preventBrowserFlings } from './preventBrowserFlings';
import { createRemote } from './remote';
import { createBrowserServices } from './services';
import { NotificationToast } from './standIns/NotificationToast';
import { createStoredKnobs } from './standIns/storedKnobs';

export function runApp(root: HTMLElement): void {
  const knobs = createStoredKnobs();
  const services = createBrowserServices(knobs);
  const handle = openStore(services);
  services.background.register(() => runBackgroundCheck(handle));
  window.longwick = createRemote(knobs, services, handle);

  preventBrowserFlings();
  createRoot(root).render(
    <>
      <App services={services} handle={handle} />
      <NotificationToast
        notifications={knobs.notifications}
        onTap={services.notifier.tap}
      />
    </>,
  );
}
