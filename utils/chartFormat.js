const BODY_NAMES = { NorthNode: 'North Node', ASC: 'Ascendant', MC: 'Midheaven' };

const ASPECT_VERBS = {
  conj: 'meets',
  sext: 'sextile',
  square: 'square',
  trine: 'trine',
  opp: 'opposite',
};

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };
const MINUTES_PER_DEGREE = 60;

export function formatBody(body) {
  return BODY_NAMES[body] ?? body;
}

/** Returns a title such as 'Saturn square your Uranus'. */
export function formatTransit({ transitBody, aspect, natalBody }) {
  return `${transitBody} ${ASPECT_VERBS[aspect]} your ${formatBody(natalBody)}`;
}

export function formatNatalAspect({ firstBody, aspect, secondBody }) {
  return `${formatBody(firstBody)} ${ASPECT_VERBS[aspect]} ${formatBody(secondBody)}`;
}

/** Returns a label such as '5th house', or null for the null `house` of a chart without a time. */
export function formatHouse(house) {
  return house === null ? null : `${house}${ORDINAL_SUFFIXES[house] ?? 'th'} house`;
}

/** Returns a label such as 'your 5th house', or null for a null `house`. */
export function formatOwnHouse(house) {
  return house === null ? null : `your ${formatHouse(house)}`;
}

/** Truncates `degreeInSign` (0 to 30), so that it never rounds up into the next sign. */
export function formatWholeDegrees(degreeInSign) {
  return `${Math.floor(degreeInSign)}°`;
}

/** Formats `degreeInSign` (0 to 30) as truncated degrees and minutes, such as 22°35′. */
export function formatDegreesAndMinutes(degreeInSign) {
  const minutes = Math.floor((degreeInSign % 1) * MINUTES_PER_DEGREE);
  return `${formatWholeDegrees(degreeInSign)}${String(minutes).padStart(2, '0')}′`;
}

export function formatOrb(orb) {
  return `Orb ${orb.toFixed(1)}°`;
}

export function formatMotion(applying) {
  return applying ? 'Applying' : 'Separating';
}

export function formatScore(score) {
  return score.toFixed(2);
}

/** Formats the one or two possible `signs` of a point. */
export function formatSigns(signs) {
  return signs.join(' or ');
}
