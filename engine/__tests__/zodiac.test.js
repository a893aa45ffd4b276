import { getDegreeInSign, getElement, getSign } from '../zodiac';

test.each([
  [0, 'Aries'],
  [29.999999, 'Aries'],
  [30, 'Taurus'],
  [231.45, 'Scorpio'],
  [359.999999, 'Pisces'],
  [360, 'Aries'],
  [-1, 'Pisces'],
])('puts longitude %p in %s', (longitude, expected) => {
  expect(getSign(longitude)).toBe(expected);
});

test('measures the degree from the start of the sign', () => {
  expect(getDegreeInSign(231.5)).toBe(21.5);
});

test.each([
  ['Leo', 'fire'],
  ['Capricorn', 'earth'],
  ['Gemini', 'air'],
  ['Pisces', 'water'],
])('gives %s the element %s', (sign, expected) => {
  expect(getElement(sign)).toBe(expected);
});
