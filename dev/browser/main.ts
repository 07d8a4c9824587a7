import { keepPageOffline } from './keepPageOffline';
import { loadRuntime } from './loadRuntime';

async function start(root: HTMLElement) {
  await loadRuntime();
  const { runApp } = await import(/* webpackChunkName: "app" */ './runApp');
  runApp(root);
  await keepPageOffline();
}

start(document.getElementById('root')!);
