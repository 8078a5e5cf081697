import { render } from '@testing-library/react-native';

import { redactRenderErrors, redactUncaughtErrors } from './redactErrors';

const PRIVATE_MESSAGE = 'Conflict for {"lat":46.9912,"note":"Key hidden\n    at the boathouse"}';
const HERMES_FRAME = '    at savePoint (address at index.android.bundle:1:48213)';

function handleUncaught(error: unknown): [Error, boolean] {
  const handleError = jest.fn();
  ErrorUtils.setGlobalHandler(handleError);
  redactUncaughtErrors();
  ErrorUtils.getGlobalHandler()(error, true);
  return handleError.mock.lastCall;
}

test('an uncaught error keeps only its stack frames', () => {
  const error = new Error(PRIVATE_MESSAGE);
  error.stack = `Error: ${PRIVATE_MESSAGE}\n${HERMES_FRAME}`;
  const [{ message, stack }] = handleUncaught(error);
  expect({ message, stack }).toEqual({
    message: 'uncaught_error',
    stack: `Error: uncaught_error\n${HERMES_FRAME}`,
  });
});

test('a thrown string is redacted and stays fatal', () => {
  expect(handleUncaught(PRIVATE_MESSAGE)).toEqual([new Error('uncaught_error'), true]);
});

test('a render error reaches React without its message', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Root = redactRenderErrors(() => {
    throw new Error(PRIVATE_MESSAGE);
  });
  await expect(render(<Root />)).rejects.toThrow(/^uncaught_error$/);
});
