import type { Facility, Port } from '../../../contracts/port';

export interface PortFilter {
  isGuestBerthsOnly: boolean;
  facilities: readonly Facility[];
}

export const EMPTY_PORT_FILTER: PortFilter = { isGuestBerthsOnly: false, facilities: [] };

/** Keeps the ports that meet every condition. An unknown value meets none. */
export function filterPorts(ports: readonly Port[], filter: PortFilter): Port[] {
  return ports.filter(
    (port) =>
      (!filter.isGuestBerthsOnly || port.hasGuestBerths === true) &&
      filter.facilities.every((facility) => port.facilities.includes(facility)),
  );
}
