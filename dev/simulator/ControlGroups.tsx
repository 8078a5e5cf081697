import { useStore } from 'zustand';

import { Choice, Group, Slider, Toggle } from './fields';
import { type ClockField, formatClockField, replaceClockField } from './lakeClock';
import { type RouteId, ROUTES } from './routes';
import type { Controls, Simulation } from './simulation';

const ROUTE_OPTIONS = (Object.keys(ROUTES) as RouteId[]).map((routeId): [RouteId, string] => [
  routeId,
  ROUTES[routeId].name,
]);

export function ControlGroups({ simulation }: { simulation: Simulation }) {
  const state = useStore(simulation.store);
  const { permission, wallTimeMs } = state;

  function bindControl<Key extends keyof Controls>(key: Key) {
    const controls: Controls = state;
    return {
      value: controls[key],
      onChange: (value: Controls[Key]) => simulation.updateControls({ [key]: value }),
    };
  }

  function renderClockInput(field: ClockField, label: string) {
    return (
      <input
        type={field}
        aria-label={label}
        value={formatClockField(wallTimeMs, field)}
        onChange={(event) => {
          const timeMs = replaceClockField(wallTimeMs, field, event.target.value);
          if (!Number.isNaN(timeMs)) {
            simulation.setWallTime(timeMs);
          }
        }}
      />
    );
  }

  return (
    <>
      <Group title="Boat">
        <Choice
          label="Route"
          options={ROUTE_OPTIONS}
          value={state.routeId}
          onChange={simulation.selectRoute}
        />
        <p>{ROUTES[state.routeId].description}</p>
        <Slider
          label="Speed"
          unit="km/h"
          min={0}
          max={60}
          step={0.5}
          {...bindControl('speedKmh')}
        />
      </Group>

      <Group title="GPS and permission">
        <Toggle label="GPS signal" {...bindControl('hasGpsSignal')} />
        <Slider label="Accuracy" unit="m" min={3} max={120} {...bindControl('accuracyM')} />
        <Choice
          label="Location permission"
          options={[
            ['precise', 'Precise'],
            ['approximate', 'Approximate'],
            ['denied', 'Denied'],
            ['undetermined', 'Not asked'],
          ]}
          value={permission.access}
          onChange={(access) => simulation.setPermission({ ...permission, access })}
        />
        <Toggle
          label="Background location"
          value={permission.isBackgroundGranted}
          onChange={(isBackgroundGranted) =>
            simulation.setPermission({ ...permission, isBackgroundGranted })
          }
        />
      </Group>

      <Group title="Clock at the lake">
        <div className="row">
          {renderClockInput('date', 'Date')}
          {renderClockInput('time', 'Time of day')}
        </div>
        <Choice
          label="Clock rate"
          options={[
            [0, 'Paused'],
            [1, '1×'],
            [10, '10×'],
            [60, '60×'],
          ]}
          {...bindControl('clockRate')}
        />
      </Group>

      <Group title="Network and battery">
        <Toggle label="Online" {...bindControl('isOnline')} />
        <Toggle label="Charging" {...bindControl('isCharging')} />
        <Slider label="Battery" unit="%" min={1} max={100} {...bindControl('batteryPercent')} />
      </Group>
    </>
  );
}
