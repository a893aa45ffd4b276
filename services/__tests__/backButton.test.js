import { BackHandler } from 'react-native';
import { createBackButton } from '../backButton';

const subscription = { remove: jest.fn() };
const pressBack = () => BackHandler.addEventListener.mock.lastCall[1]();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValue(subscription);
});

test('calls the listener on a press', () => {
  const listener = jest.fn();
  createBackButton().intercept(listener);

  pressBack();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('stops the press from reaching earlier listeners', () => {
  createBackButton().intercept(jest.fn());

  expect(pressBack()).toBe(true);
});

test('returns a function that removes the subscription', () => {
  createBackButton().intercept(jest.fn())();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
