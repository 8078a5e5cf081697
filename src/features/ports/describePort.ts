import type { TFunction } from 'i18next';

import type { Port } from '../../../contracts/port';

export function areGuestBerthsUnconfirmed({ unconfirmedFields }: Port): boolean {
  return unconfirmedFields.includes('guestBerths') || unconfirmedFields.includes('hasGuestBerths');
}

/** Returns the berth figures of a list row, each marked if it is unconfirmed. */
export function describeBerths(port: Port, t: TFunction): { guests: string; moorings?: string } {
  function markIfUnconfirmed(text: string, isUnconfirmed: boolean): string {
    return isUnconfirmed ? t('ports.row.unconfirmed', { text }) : text;
  }

  function describeGuestBerths(): string {
    if (port.hasGuestBerths === null) {
      return t('ports.row.guestBerthsUnknown');
    }
    if (!port.hasGuestBerths) {
      return t('ports.row.noGuestBerths');
    }
    return port.guestBerths === null
      ? t('ports.row.hasGuestBerths')
      : t('ports.row.guestBerths', { count: port.guestBerths });
  }

  return {
    guests: markIfUnconfirmed(describeGuestBerths(), areGuestBerthsUnconfirmed(port)),
    moorings:
      port.mooringCount === null
        ? undefined
        : markIfUnconfirmed(
            t('ports.row.moorings', { count: port.mooringCount }),
            port.unconfirmedFields.includes('mooringCount'),
          ),
  };
}
