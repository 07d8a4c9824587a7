import { useEffect, useRef, useState } from 'react';
import type { DeviceKnobs } from '../../standIns/deviceKnobs';
import { DevPanel } from './DevPanel';
import { styles } from './panel.styles';

const ADDRESS_CHECK_MS = 250;

/** The app in a frame, where it measures a phone's window, beside the dev panel. */
export function Desk({ knobs }: { knobs: DeviceKnobs }) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [firstAddress] = useState(location.href);
  const [landscape, setLandscape] = useState(false);
  const app = () => frame.current!.contentWindow!;

  // The address bar follows the app, so that a reload stays on the same screen.
  useEffect(() => {
    const timer = setInterval(() => {
      const { href, origin } = app().location;
      if (origin === location.origin && href !== location.href) {
        history.replaceState(null, '', href);
      }
    }, ADDRESS_CHECK_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <main style={styles.desk}>
      <iframe
        ref={frame}
        title="Longwick"
        src={firstAddress}
        style={landscape ? styles.landscape : styles.portrait}
      />
      <DevPanel
        knobs={knobs}
        app={app}
        onRotate={() => setLandscape(!landscape)}
      />
    </main>
  );
}
