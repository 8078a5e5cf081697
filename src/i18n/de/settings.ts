import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  theme: {
    title: 'Farbschema',
    automatic: 'Automatisch',
    day: 'Tag',
    dark: 'Dunkel',
    night: 'Nacht',
  },
};
