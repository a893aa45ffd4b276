import { formatDegreesAndMinutes, formatHouse } from '../chartFormat';

test.each([
  [0, '0°00′'],
  [17.0587, '17°03′'],
  [29.9999, '29°59′'],
])('truncates %d° to %s', (degreeInSign, expectedText) => {
  expect(formatDegreesAndMinutes(degreeInSign)).toBe(expectedText);
});

test.each([
  [1, '1st house'],
  [2, '2nd house'],
  [3, '3rd house'],
  [11, '11th house'],
  [12, '12th house'],
])('names house %i "%s"', (house, expectedText) => {
  expect(formatHouse(house)).toBe(expectedText);
});
