export const goTo = {
  action: 'Go to',
  actionWithName: 'Go to {{name}}',
  end: 'End guidance',
  distance: 'Distance',
  bearing: 'Bearing',
  duration: 'Time at this speed',
  arrived: 'You have arrived',
  waitingForPosition: 'Waiting for your position',
  crossesLand: 'Straight line crosses land',
  crossesClosedArea: 'Crosses a closed area: {{name}}',
  crossesLandAndClosedArea: 'Crosses land and a closed area',
  positionUnknown: {
    title: 'No position on the lake',
    message: 'The nearest port can be found once you have a good GPS position at the lake.',
    action: 'Show all ports',
  },
};
