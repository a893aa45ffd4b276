import { AppState } from 'react-native';
import { createAppState } from '../appState';

const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);
});

test('subscribes the listener to state changes', () => {
  const listener = jest.fn();

  createAppState().subscribe(listener);

  expect(AppState.addEventListener).toHaveBeenCalledWith('change', listener);
});

test('returns a function that removes the subscription', () => {
  const unsubscribe = createAppState().subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
