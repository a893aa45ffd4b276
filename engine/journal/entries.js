export const MAX_NOTE_LENGTH = 2000;

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

export function isEmptyEntry({ mood, note }) {
  return mood === null && note.trim() === '';
}

/** Returns `text` without the differences that a search ignores: case, accents and quote style. */
export function normalizeNoteText(text) {
  return text
    .toUpperCase()
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

export function splitSearchTerms(query) {
  return normalizeNoteText(query).split(/\s+/).filter(Boolean);
}
