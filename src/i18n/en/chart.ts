export const chart = {
  baseMap: 'Base map',
  lakeChart: 'Lake chart',
  googleMap: 'Google map',
  googleMapHint: 'The Google map needs a connection. The lake chart always works offline.',
  googleMapTimeout: 'The Google map did not load. Showing the lake chart.',
  pin: 'Pin. Hold and drag to move it.',
};
