export const landmarks = {
  sightCount_one: '{{count}} sight around the lake',
  sightCount_other: '{{count}} sights around the lake',
  byBoat: 'By boat',
  nearestStation: 'Boat station, {{distance}} in a straight line',
  boatsFromLucerne: 'Boats from Lucerne',
  boatsFromLucerneSummary: 'Times, and the last boat back',
};
