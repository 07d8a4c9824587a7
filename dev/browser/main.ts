import { keepPageOffline } from './keepPageOffline';
import { loadFonts, loadRuntime } from './loadRuntime';

/** A desktop window gets the dev panel, and this same page again in a phone-sized frame. */
const desktop = matchMedia(
  '(min-width: 900px) and (min-height: 500px) and (not (pointer: coarse))',
);

async function start(root: HTMLElement) {
  if (desktop.matches) {
    await loadFonts();
    (await import('./panel/runDesk')).runDesk(root);
  } else {
    await loadRuntime();
    (await import('./runApp')).runApp(root);
  }
  await keepPageOffline();
}

desktop.addEventListener('change', () => location.reload());
start(document.getElementById('root')!);
