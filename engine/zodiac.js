import { normalizeDegrees } from './angles';

export const DEGREES_PER_SIGN = 30;

export const SIGNS = [
  'Aries',
  'Taurus',
  'Gemini',
  'Cancer',
  'Leo',
  'Virgo',
  'Libra',
  'Scorpio',
  'Sagittarius',
  'Capricorn',
  'Aquarius',
  'Pisces',
];

/** The bodies that transit. Astrology counts the Sun and the Moon as planets. */
export const PLANETS = [
  'Sun',
  'Moon',
  'Mercury',
  'Venus',
  'Mars',
  'Jupiter',
  'Saturn',
  'Uranus',
  'Neptune',
  'Pluto',
];

export const NATAL_BODIES = [...PLANETS, 'NorthNode', 'ASC', 'MC'];

const ELEMENTS = ['fire', 'earth', 'air', 'water'];

/** Returns the tropical sign that contains the ecliptic `longitude`, in degrees. */
export function getSign(longitude) {
  return SIGNS[Math.floor(normalizeDegrees(longitude) / DEGREES_PER_SIGN)];
}

/** Returns the distance of `longitude` from the start of its sign, in [0, 30) degrees. */
export function getDegreeInSign(longitude) {
  return normalizeDegrees(longitude) % DEGREES_PER_SIGN;
}

export function getElement(sign) {
  return ELEMENTS[SIGNS.indexOf(sign) % ELEMENTS.length];
}

export function isLuminary(body) {
  return body === 'Sun' || body === 'Moon';
}
