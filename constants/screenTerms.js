const ASPECT_TERMS = ['aspect', 'conj', 'sext', 'square', 'trine', 'opp'];
const POINT_TERMS = ['ascendant', 'midheaven', 'northNode'];
const HIT_TERMS = ['orb', 'applying', 'separating', 'score', 'exact', 'period'];
const TRANSIT_TERMS = ['transit', ...HIT_TERMS, ...ASPECT_TERMS, 'house', ...POINT_TERMS];
const PLACEMENT_TERMS = ['sign', 'degree', 'element', 'retrograde'];

/** The keys in content/glossary.json of the terms that each screen shows. */
export const SCREEN_TERMS = {
  birthData: ['birthChart', 'utcOffset', 'ascendant', 'placidus', 'wholeSign'],
  reading: ['vibe', 'focus', 'driver', ...TRANSIT_TERMS, 'sign'],
  transits: TRANSIT_TERMS,
  forecast: [
    'vibe',
    'driver',
    'transit',
    'exact',
    'period',
    ...ASPECT_TERMS,
    'house',
    ...POINT_TERMS,
  ],
  chart: ['birthChart', ...PLACEMENT_TERMS, 'house', 'cusp', ...POINT_TERMS, ...ASPECT_TERMS],
  point: [...PLACEMENT_TERMS, ...TRANSIT_TERMS],
  sky: [
    'moonPhase',
    'illumination',
    'lunation',
    'eclipse',
    'retrograde',
    'station',
    'ingress',
    'sign',
    'degree',
    'house',
  ],
  history: ['theme', 'vibe', 'focus', 'driver'],
  settings: ['house', 'placidus', 'wholeSign', 'retrograde', 'lunation'],
  about: ['birthChart', 'transit', 'aspect', 'vibe', 'focus'],
};
