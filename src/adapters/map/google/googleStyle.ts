import type { MapStyleElement } from 'react-native-maps';

import { THEME_COLORS, type ThemeName } from '../../../ui/theme/colors';

const HIDDEN = [{ visibility: 'off' }];

/** Google's icons would compete with the app's markers, and their colours cannot be changed. */
const WITHOUT_ICONS: MapStyleElement = { elementType: 'labels.icon', stylers: HIDDEN };

function createDarkStyle(themeName: ThemeName): MapStyleElement[] {
  const { divider, land, textSecondary, water } = THEME_COLORS[themeName];
  return [
    WITHOUT_ICONS,
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: divider }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}

export const GOOGLE_STYLES: Record<ThemeName, MapStyleElement[]> = {
  day: [
    WITHOUT_ICONS,
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: THEME_COLORS.day.water }] },
  ],
  dark: createDarkStyle('dark'),
  night: createDarkStyle('night'),
};
