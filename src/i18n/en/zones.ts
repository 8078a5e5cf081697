export const zones = {
  activity: {
    title: 'Activity',
    motor: 'Motor',
    sail: 'Sail',
    windsurf: 'Windsurf',
    kitesurf: 'Kitesurf',
    wakeboard: 'Wakeboard',
    paddle: 'Paddle',
    passenger: 'Passenger',
  },
};
