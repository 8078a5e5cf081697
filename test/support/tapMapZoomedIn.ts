import { fireEvent, screen } from '@testing-library/react-native';

/** Taps the map at a high zoom, where no marker is within reach. */
export async function tapMapZoomedIn(position) {
  const map = await screen.findByTestId('map');
  const { lat, lon } = position;
  const bounds = [lon - 0.001, lat - 0.001, lon + 0.001, lat + 0.001];
  await fireEvent(map, 'regionChange', { center: position, zoom: 17, bounds });
  await fireEvent(map, 'press', position);
}
