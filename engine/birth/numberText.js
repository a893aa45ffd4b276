const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
const FULL_WIDTH_CODE_OFFSET = 0xfee0;

/** Arabic-Indic, Persian and Devanagari digits, each from 0 to 9. */
const NATIVE_DIGITS = ['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '०१२३४५६७८९'].join('');
const NATIVE_DIGIT_PATTERN = new RegExp(`[${NATIVE_DIGITS}]`, 'g');

/** Zero-width characters and text-direction marks, which pasted text often carries. */
const INVISIBLE_PATTERN = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const MINUS_PATTERN = /[\u2010-\u2015\u2212]/g;
const DECIMAL_SEPARATOR_PATTERN = /[,\u066b]/g;

/** An unsigned decimal number in normalized text, as a regular expression source. */
export const DECIMAL_SOURCE = '(?:\\d+(?:\\.\\d*)?|\\.\\d+)';

function convertFullWidthToAscii(character) {
  return String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_CODE_OFFSET);
}

/** Returns `text` in lower case with ASCII digits, single spaces and one form of - . ° ' and ". */
export function normalizeNumberText(text) {
  return String(text ?? '')
    .replace(INVISIBLE_PATTERN, '')
    .replace(FULL_WIDTH_PATTERN, convertFullWidthToAscii)
    .replace(NATIVE_DIGIT_PATTERN, (digit) => NATIVE_DIGITS.indexOf(digit) % 10)
    .replace(MINUS_PATTERN, '-')
    .replace(DECIMAL_SEPARATOR_PATTERN, '.')
    .replace(/[º˚⁰]/g, '°')
    .replace(/[′‘’´]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Splits normalized `text` into its `sign` ('+', '-' or '') and the rest. */
export function splitSign(text) {
  const [, sign, unsignedText] = text.match(/^([+-]?) ?(.*)$/);
  return { sign, unsignedText };
}

export function applySign(sign, magnitude) {
  return sign === '-' ? -magnitude : magnitude;
}
