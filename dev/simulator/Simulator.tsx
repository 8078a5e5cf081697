import { useState } from 'react';

import { DEVICES } from '../browser/devices';
import { formatAppPath } from '../preview/launchOptions';
import { ControlGroups } from './ControlGroups';
import { DeviceFrame } from './DeviceFrame';
import { Choice, Group } from './fields';
import { Outputs } from './Outputs';
import type { Simulation } from './simulation';

type DeviceName = keyof typeof DEVICES;

/** The app starts with a paused clock, which the simulation then advances. */
function createAppPath(simulation: Simulation, hasSeenIntroduction: boolean): string {
  const { wallTimeMs, isOnline, permission } = simulation.store.getState();
  return formatAppPath({
    pausedAt: new Date(wallTimeMs).toISOString(),
    isOnline,
    permission,
    settings: { hasSeenIntroduction },
  });
}

export function Simulator({ simulation }: { simulation: Simulation }) {
  const [deviceName, setDeviceName] = useState<DeviceName>('phone');
  const [launch, setLaunch] = useState(() => ({ count: 0, path: createAppPath(simulation, true) }));

  function restartApp({ hasSeenIntroduction }: { hasSeenIntroduction: boolean }): void {
    setLaunch({ count: launch.count + 1, path: createAppPath(simulation, hasSeenIntroduction) });
  }

  return (
    <main>
      <DeviceFrame
        key={launch.count}
        simulation={simulation}
        device={DEVICES[deviceName]}
        appPath={launch.path}
      />
      <aside aria-label="Simulator">
        <h1>
          Lake Lucerne <span>Simulator</span>
        </h1>
        <Outputs simulation={simulation} />
        <ControlGroups simulation={simulation} />
        <Group title="Device">
          <Choice<DeviceName>
            label="Device"
            options={[
              ['phone', 'Phone'],
              ['small', 'Small phone'],
              ['landscape', 'Landscape'],
              ['tablet', 'Tablet'],
            ]}
            value={deviceName}
            onChange={setDeviceName}
          />
          <div className="row">
            <button type="button" onClick={() => restartApp({ hasSeenIntroduction: true })}>
              Restart app
            </button>
            <button type="button" onClick={() => restartApp({ hasSeenIntroduction: false })}>
              Show introduction
            </button>
          </div>
        </Group>
      </aside>
    </main>
  );
}
