import { AppState, type AppStateStatus } from 'react-native';

import { createAppLifecycle } from './appLifecycle';

function createLifecycleInState(initialState: AppStateStatus) {
  AppState.currentState = initialState;
  const addListener = jest.spyOn(AppState, 'addEventListener');
  const appLifecycle = createAppLifecycle();
  return { appLifecycle, emitState: addListener.mock.lastCall![1] };
}

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('a launch in state %s has isForeground %s', (state, isForeground) => {
  expect(createLifecycleInState(state).appLifecycle.getState()).toEqual({ isForeground });
});

test('a system prompt on iOS is not a transition', () => {
  const { appLifecycle, emitState } = createLifecycleInState('active');
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  emitState('inactive');
  emitState('active');
  expect(listener).not.toHaveBeenCalled();
});

test('leaving and returning are one transition each', () => {
  const { appLifecycle, emitState } = createLifecycleInState('active');
  const values: boolean[] = [];
  appLifecycle.subscribe(({ isForeground }) => values.push(isForeground));
  for (const state of ['inactive', 'background', 'background', 'active'] as const) {
    emitState(state);
  }
  expect(values).toEqual([false, true]);
});
