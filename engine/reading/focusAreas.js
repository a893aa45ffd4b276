/** The life area of each house, from house 1 to house 12. */
export const FOCUS_AREAS = [
  'self',
  'money',
  'communication',
  'home',
  'creativity',
  'routine',
  'relationships',
  'intimacy',
  'exploration',
  'career',
  'community',
  'rest',
];

const AREAS_BY_NATAL_BODY = {
  Sun: 'self',
  Moon: 'home',
  Mercury: 'communication',
  Venus: 'relationships',
  Mars: 'routine',
  Jupiter: 'exploration',
  Saturn: 'career',
  Uranus: 'community',
  Neptune: 'rest',
  Pluto: 'intimacy',
  NorthNode: 'exploration',
};

/**
 * Returns the house, 1 to 12, that selects a hit's life area and text.
 * Without a birth time `house` is null, and the natal body determines the area.
 */
export function getAreaHouse({ natalBody, house }) {
  return house ?? FOCUS_AREAS.indexOf(AREAS_BY_NATAL_BODY[natalBody]) + 1;
}
