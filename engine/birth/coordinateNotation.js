import { applySign, DECIMAL_SOURCE, splitSign } from './numberText';

const ARCMINUTES_PER_DEGREE = 60;
const ARCSECONDS_PER_DEGREE = 3600;

const HEMISPHERE_WORD_PATTERN = /north|south|east|west/;
/** The letter comes first, last or, as in birth atlases (40n43), before two-digit minutes. */
const HEMISPHERE_LETTER_PATTERN = /^[nsew]|[nsew]$|[nsew](?= ?\d\d)/;

const BELOW_SIXTY = '[0-5]?\\d';
const LAST_FIELD = `${BELOW_SIXTY}(?:\\.\\d*)?`;
/** Each captures degrees, then minutes, then seconds. Only the last field may have a fraction. */
const MAGNITUDE_PATTERNS = [
  new RegExp(`^(${DECIMAL_SOURCE}) ?°?$`),
  new RegExp(`^(\\d+)[°: ]+(${LAST_FIELD}) ?'?$`),
  new RegExp(`^(\\d+)[°: ]+(${BELOW_SIXTY})[': ]+(${LAST_FIELD}) ?"?$`),
];

function splitHemisphere(text) {
  const abbreviatedText = text.replace(HEMISPHERE_WORD_PATTERN, (word) => word[0]);
  return {
    hemisphere: abbreviatedText.match(HEMISPHERE_LETTER_PATTERN)?.[0],
    signedText: abbreviatedText.replace(HEMISPHERE_LETTER_PATTERN, ' ').trim(),
  };
}

function parseDegrees(unsignedText) {
  const match = MAGNITUDE_PATTERNS.map((pattern) => unsignedText.match(pattern)).find(Boolean);
  if (!match) return null;
  const [degrees, minutes = 0, seconds = 0] = match.slice(1).map(Number);
  return degrees + minutes / ARCMINUTES_PER_DEGREE + seconds / ARCSECONDS_PER_DEGREE;
}

/**
 * Parses normalized `text` to `{ value }` in degrees, or `{ errorCode }`.
 * `signsByHemisphere` maps the two letters of the expected axis to '+' and '-'.
 */
export function parseCoordinateNotation(text, signsByHemisphere) {
  const { hemisphere, signedText } = splitHemisphere(text);
  const { sign, unsignedText } = splitSign(signedText);
  const degrees = parseDegrees(unsignedText);
  if (degrees === null) return { errorCode: 'malformed' };
  if (!hemisphere) return { value: applySign(sign, degrees) };

  const hemisphereSign = signsByHemisphere[hemisphere];
  if (!hemisphereSign) return { errorCode: 'wrongAxis' };
  if (sign && sign !== hemisphereSign) return { errorCode: 'conflictingSign' };
  return { value: applySign(hemisphereSign, degrees) };
}
