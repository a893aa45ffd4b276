/** The number of characters that fit on one line of a headline on any phone. */
const HEADLINE_LINE_LENGTH = 25;

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins `items` as in 'A, B and C'. */
export function joinList(items) {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

/** Joins the truthy `parts` with middle dots. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the truthy `parts` with commas, which screen readers speak as pauses. */
export function joinSpokenParts(...parts) {
  return parts.filter(Boolean).join(', ');
}

/** Puts each sentence on its own line if all fit. Otherwise keeps the last two words together. */
export function breakHeadline(text) {
  const lines = text.replace(/([.?]) /g, '$1\n');
  const isFitting = lines.split('\n').every((line) => line.length <= HEADLINE_LINE_LENGTH);
  return isFitting ? lines : text.replace(/ (\S+)$/, '\u00a0$1');
}
