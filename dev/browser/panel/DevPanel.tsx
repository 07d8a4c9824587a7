import { useState, useSyncExternalStore } from 'react';
import type { NotificationPermission } from '../../../src/services/types';
import type { Cell } from '../../../src/utils/createCell';
import type { DeviceKnobs } from '../../standIns/deviceKnobs';
import { Actions, Check, Group, Labelled } from './controls';
import { styles } from './panel.styles';
import { useDevBackend } from './useDevBackend';

const SLOW_NETWORK_MS = 2000;
const CODES_SHOWN = 3;

const useCell = <T,>(cell: Cell<T>) =>
  useSyncExternalStore(cell.subscribe, cell.current);
const sayWhenItShows = () =>
  'Done. It shows at the next refresh, or after a restart.';

interface Props {
  knobs: DeviceKnobs;
  app(): Window;
  onRotate(): void;
}

export function DevPanel({ knobs, app, onRotate }: Props) {
  const { state, send } = useDevBackend();
  const [symbol, setSymbol] = useState('AAPL');
  const online = useCell(knobs.online);
  const premium = useCell(knobs.premium);
  const permission = useCell(knobs.permission);

  const move = (percent: number) => () =>
    send('movePrice', { symbol, percent }).then(sayWhenItShows);

  /** On a phone these change in another app, and Longwick learns of it on coming back. */
  function changeWhileAway<T>(knob: Cell<T>, value: T) {
    knobs.visible.set(false);
    knob.set(value);
    knobs.visible.set(true);
  }

  return (
    <div style={styles.panel}>
      <h1 style={styles.title}>Longwick dev panel</h1>

      <Group title="Network">
        <Check
          label="Airplane mode"
          on={!online}
          onChange={on => knobs.online.set(!on)}
        />
        <Check
          label="Slow network"
          on={Boolean(state?.latencyMs)}
          onChange={on =>
            send('setNetwork', { latencyMs: on ? SLOW_NETWORK_MS : 0 })
          }
        />
        <Check
          label="Rate limited (429)"
          on={state?.fault === 'rateLimited'}
          onChange={on =>
            send('setNetwork', { fault: on ? 'rateLimited' : null })
          }
        />
      </Group>

      <Group title="Market">
        <Labelled label="Symbol">
          <input
            value={symbol}
            onChange={event => setSymbol(event.target.value)}
            style={styles.input}
          />
        </Labelled>
        <Actions
          actions={{
            'Up 5%': move(5),
            'Down 5%': move(-5),
            'Split 2:1': () =>
              send('split', { symbol, ratio: 2 }).then(sayWhenItShows),
          }}
        />
      </Group>

      <Group title="Phone">
        <Check
          label="Premium"
          on={premium}
          onChange={on => changeWhileAway(knobs.premium, on)}
        />
        <Labelled label="Notifications">
          <select
            value={permission}
            onChange={event =>
              changeWhileAway(
                knobs.permission,
                event.target.value as NotificationPermission,
              )
            }
            style={styles.input}
          >
            <option value="undetermined">Not asked</option>
            <option value="granted">Allowed</option>
            <option value="denied">Denied</option>
          </select>
        </Labelled>
        <Actions
          actions={{
            'Background check': () =>
              app()
                .longwick.services.background.run()
                .then(() => 'The alerts were checked.'),
            Restart: () => app().location.reload(),
            Rotate: onRotate,
          }}
        />
      </Group>

      <Group title="Sign-in codes">
        {state?.codes.slice(0, CODES_SHOWN).map(({ email, code }) => (
          <div key={email + code} style={styles.row}>
            <span style={styles.address}>{email}</span>
            <code style={styles.code}>{code}</code>
          </div>
        ))}
        {!state?.codes.length && (
          <div style={styles.note}>
            Sign in from Settings with any address. Its code shows here.
          </div>
        )}
      </Group>
    </div>
  );
}
