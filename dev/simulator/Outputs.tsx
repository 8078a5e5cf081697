import { useStore } from 'zustand';

import type { Simulation } from './simulation';

/** A new `key` restarts the flash animation for each event. */
function EventCounter({ label, count }: { label: string; count: number }) {
  return (
    <output key={count} aria-label={label} className={count > 0 ? 'output flash' : 'output'}>
      {label} <b>{count}</b>
    </output>
  );
}

/** Shows what a phone would make the user hear and feel. */
export function Outputs({ simulation }: { simulation: Simulation }) {
  const { vibrationCount, soundCount, isAlarmSounding } = useStore(simulation.store);
  return (
    <div className="outputs">
      <EventCounter label="Vibrations" count={vibrationCount} />
      <EventCounter label="Warning sounds" count={soundCount} />
      <output aria-label="Anchor alarm" className={isAlarmSounding ? 'output active' : 'output'}>
        Anchor alarm <b>{isAlarmSounding ? 'Sounding' : 'Silent'}</b>
      </output>
    </div>
  );
}
