import type { zones as english } from '../en/zones';

export const zones: typeof english = {
  activity: {
    title: 'Aktivität',
    motor: 'Motor',
    sail: 'Segeln',
    windsurf: 'Windsurfen',
    kitesurf: 'Kitesurfen',
    wakeboard: 'Wakeboard',
    paddle: 'Paddeln',
    passenger: 'Fahrgast',
  },
};
