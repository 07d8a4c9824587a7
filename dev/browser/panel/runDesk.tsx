import { createRoot } from 'react-dom/client';
import { createStoredKnobs } from '../standIns/storedKnobs';
import { Desk } from './Desk';

export function runDesk(root: HTMLElement): void {
  // The page in the frame has its own.
  document.getElementById('sample-data')?.remove();
  createRoot(root).render(<Desk knobs={createStoredKnobs()} />);
}
