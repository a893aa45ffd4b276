import { createSearchKey, splitSearchWords } from './searchWords';

// These limits bound the work for pasted text.
const MAX_QUERY_LENGTH = 200;
const MAX_NAME_WORDS_WITHOUT_COMMA = 5;
const MAX_QUALIFIER_WORDS = 8;

/** ASCII, Arabic, ideographic and full-width commas. */
const COMMA_PATTERN = /[,\u060c\u3001\uff0c]/;
const POSTAL_CODE_PATTERN = /^\d+$/;

function splitAfter(words, nameWordCount) {
  const qualifierWords = words
    .slice(nameWordCount, nameWordCount + MAX_QUALIFIER_WORDS)
    .filter((word) => !POSTAL_CODE_PATTERN.test(word));
  return { key: createSearchKey(words.slice(0, nameWordCount)), qualifierWords };
}

/**
 * Returns each way to read `query` as a name `key` and `qualifierWords`, longest name first.
 * The name ends at the first comma at the latest.
 */
export function listQuerySplits(query) {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH);
  const segments = text.split(COMMA_PATTERN).map(splitSearchWords);
  const words = segments.flat();
  const maxWordCount = segments.find((segment) => segment.length > 0)?.length ?? 0;
  return Array.from({ length: maxWordCount }, (_, index) => maxWordCount - index)
    .filter((wordCount) => wordCount === maxWordCount || wordCount <= MAX_NAME_WORDS_WITHOUT_COMMA)
    .map((wordCount) => splitAfter(words, wordCount));
}
