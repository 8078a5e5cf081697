import { createStore } from 'zustand/vanilla';

import type { LatLon } from '../../../contracts/common';
import type { CoreRuntime } from '../../app/coreRuntime';
import { calculateDistanceM } from '../../geo/sphere';
import type { ReadableStore } from '../../services/ReadableStore';

const ARRIVAL_RADIUS_M = 50;
const DEPARTURE_RADIUS_M = 250;

export interface Destination extends LatLon {
  name: string;
}

interface GoToState {
  destination: Destination | null;
  hasArrived: boolean;
}

export interface GoToStore extends ReadableStore<GoToState> {
  setDestination(destination: Destination): void;
  clearDestination(): void;
}

const IDLE_STATE: GoToState = { destination: null, hasArrived: false };

/** Arrival holds until the vessel leaves again, which ends the guidance. */
function applyPosition(state: GoToState, position: LatLon): GoToState {
  if (state.destination === null) {
    return state;
  }
  const distanceM = calculateDistanceM(position, state.destination);
  if (state.hasArrived) {
    return distanceM > DEPARTURE_RADIUS_M ? IDLE_STATE : state;
  }
  return distanceM <= ARRIVAL_RADIUS_M ? { ...state, hasArrived: true } : state;
}

export function createGoToStore({ locationFeed }: CoreRuntime): GoToStore {
  const store = createStore(() => IDLE_STATE);
  locationFeed.addListener((fix) => {
    if (fix.isUsable) {
      store.setState((state) => applyPosition(state, fix));
    }
  });
  return {
    ...store,
    setDestination: ({ name, lat, lon }) =>
      store.setState({ destination: { name, lat, lon }, hasArrived: false }),
    clearDestination: () => store.setState(IDLE_STATE),
  };
}
