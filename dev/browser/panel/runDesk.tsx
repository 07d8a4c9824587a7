import { createRoot } from 'react-dom/client';
import { createStoredKnobs } from '../standIns/storedKnobs';
import { Desk } from './Desk';

export function runDesk(root: HTMLElement): void {
  createRoot(root).render(<Desk knobs={createStoredKnobs()} />);
}
