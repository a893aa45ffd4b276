import { isEmptyEntry, normalizeNoteText, splitSearchTerms } from '../entries';

test.each([
  [{ mood: null, note: ' \n' }, true],
  [{ mood: 1, note: '' }, false],
  [{ mood: null, note: 'a' }, false],
])('isEmptyEntry(%j) is %s', (entry, expected) => {
  expect(isEmptyEntry(entry)).toBe(expected);
});

test.each([
  ['Café', 'cafe'],
  ['Straße', 'STRASSE'],
  ['İzmir', 'izmir'],
  ['οδός', 'ΟΔΟΣ'],
  ['“it’s”', `"it's"`],
])('normalizes %s and %s to the same text', (firstText, secondText) => {
  expect(normalizeNoteText(firstText)).toBe(normalizeNoteText(secondText));
});

test('splits a query at any white space', () => {
  expect(splitSearchTerms(' long\twalk \n')).toEqual(['LONG', 'WALK']);
});
