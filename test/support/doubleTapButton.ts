import { act, screen } from '@testing-library/react-native';

/** Delivers two taps before the next render, as a phone does while its JavaScript thread is busy. */
export async function doubleTapButton(name) {
  const { onClick } = (await screen.findByRole('button', { name })).props;
  await act(async () => {
    onClick({});
    onClick({});
  });
}
