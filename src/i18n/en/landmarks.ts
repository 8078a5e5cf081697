export const landmarks = {
  sightCount_one: '{{count}} sight around the lake',
  sightCount_other: '{{count}} sights around the lake',
};
