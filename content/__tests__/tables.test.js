import { STATIONING_PLANETS } from '../../engine/ephemeris/stations';
import { MOON_PHASE_NAMES } from '../../engine/sky/moonPhase';
import { ASPECTS, getPolarity, getSpeedClass } from '../../engine/transits/aspects';
import { NATAL_BODIES, PLANETS, SIGNS } from '../../engine/zodiac';
import { ADVICE_TABLE } from '../adviceTable';
import { CONTEXT_TABLE } from '../contextTable';
import focusRotation from '../focus-rotation.json';
import { FOCUS_TABLE } from '../focusTable';
import glossary from '../glossary.json';
import houseContext from '../house-context.json';
import natalAspects from '../natal/aspects.json';
import natalHouses from '../natal/houses.json';
import natalPoints from '../natal/points.json';
import natalSigns from '../natal/signs.json';
import sky from '../sky.json';
import vibe from '../vibe.json';

const GROUPS = ['conjunction', 'harmonious', 'tense'];
const HOUSES = Array.from({ length: 12 }, (_, index) => index + 1);
const ADVICE_VARIANT_COUNTS = { lunar: 8, fast: 4, slow: 5 };
const REQUIRED_GLOSSARY_KEYS = ['orb', 'applying', 'house', 'retrograde', ...Object.keys(ASPECTS)];

/** Mercury and Venus stay too near the Sun to form the other aspects. */
const LIMITED_PAIR_GROUPS = {
  'Sun Mercury': ['conjunction'],
  'Sun Venus': ['conjunction'],
  'Mercury Venus': ['conjunction', 'harmonious'],
};

const SENTENCE = expect.stringMatching(/^“?[A-Z].*[.?]”?$/);
const LABEL = expect.stringMatching(/^“?[A-Z].*[^.\s]$/);

/** Returns an object with each of `keys`, whose value is `getEntry(key)`. */
function createShape(keys, getEntry = () => SENTENCE) {
  return Object.fromEntries(keys.map((key) => [key, getEntry(key)]));
}

function createTransitShape(innerKeys, getEntry) {
  return createShape(PLANETS, (planet) =>
    createShape(GROUPS, () => createShape(innerKeys, () => getEntry(planet))),
  );
}

function createNatalAspectShape(firstBody) {
  const secondBodies = NATAL_BODIES.slice(NATAL_BODIES.indexOf(firstBody) + 1);
  return createShape(secondBodies, (secondBody) =>
    createShape(LIMITED_PAIR_GROUPS[`${firstBody} ${secondBody}`] ?? GROUPS),
  );
}

const TABLES = [
  {
    name: 'advice',
    table: ADVICE_TABLE,
    maxWordCount: 12,
    shape: createTransitShape(HOUSES, (planet) =>
      Array(ADVICE_VARIANT_COUNTS[getSpeedClass(planet)]).fill(SENTENCE),
    ),
  },
  {
    name: 'focus',
    table: FOCUS_TABLE,
    maxWordCount: 20,
    shape: createTransitShape(HOUSES, () => SENTENCE),
  },
  {
    name: 'focus-rotation',
    table: focusRotation,
    maxWordCount: 20,
    shape: createShape(HOUSES, () => Array(16).fill(SENTENCE)),
  },
  {
    name: 'context',
    table: CONTEXT_TABLE,
    maxWordCount: 30,
    shape: createTransitShape(NATAL_BODIES, () => ({ headline: LABEL, text: SENTENCE })),
  },
  {
    name: 'house-context',
    table: houseContext,
    maxWordCount: 14,
    shape: createShape(PLANETS, () => createShape(HOUSES)),
  },
  {
    name: 'vibe',
    table: vibe,
    maxWordCount: 10,
    shape: createShape([1, 2, 3, 4, 5], () =>
      createShape(SIGNS, () => Array(3).fill({ line: SENTENCE, toneWord: LABEL })),
    ),
  },
  {
    name: 'natal/points',
    table: natalPoints,
    maxWordCount: 50,
    shape: createShape(NATAL_BODIES, () => ({ keywords: LABEL, text: SENTENCE })),
  },
  {
    name: 'natal/signs',
    table: natalSigns,
    maxWordCount: 50,
    shape: createShape(NATAL_BODIES, () => createShape(SIGNS)),
  },
  {
    name: 'natal/houses',
    table: natalHouses,
    maxWordCount: 50,
    shape: createShape([...PLANETS, 'NorthNode'], () => createShape(HOUSES)),
  },
  {
    name: 'natal/aspects',
    table: natalAspects,
    maxWordCount: 50,
    shape: createShape(PLANETS, createNatalAspectShape),
  },
  {
    name: 'sky',
    table: sky,
    maxWordCount: 20,
    shape: {
      moonPhases: createShape(MOON_PHASE_NAMES),
      moonSigns: createShape(SIGNS),
      retrogrades: createShape(STATIONING_PLANETS),
      newMoonHouses: createShape(HOUSES),
      fullMoonHouses: createShape(HOUSES),
    },
  },
  {
    name: 'glossary',
    table: glossary,
    maxWordCount: 60,
    shape: createShape([...REQUIRED_GLOSSARY_KEYS, ...Object.keys(glossary)], () => ({
      term: LABEL,
      definition: SENTENCE,
    })),
  },
];

/** Returns `{ keyPath, text }` for every string in a nested table. */
function listEntries(node, keyPath = []) {
  if (typeof node === 'string') return [{ keyPath, text: node }];
  return Object.entries(node).flatMap(([key, child]) => listEntries(child, [...keyPath, key]));
}

const ALL_ENTRIES = TABLES.flatMap(({ name, table }) => listEntries(table, [name]));

function listEntriesExcept(excludedKeys) {
  return ALL_ENTRIES.filter(({ keyPath }) => !keyPath.some((key) => excludedKeys.includes(key)));
}

test.each(TABLES)('$name has an entry for every key', ({ table, shape }) => {
  expect(table).toEqual(shape);
});

test.each(TABLES)('$name has at most $maxWordCount words per entry', ({ table, maxWordCount }) => {
  const longEntries = listEntries(table).filter(
    ({ text }) => text.split(' ').length > maxWordCount,
  );

  expect(longEntries).toEqual([]);
});

test('no entry is duplicated within or across tables, apart from tone words', () => {
  const texts = listEntriesExcept(['toneWord'])
    .map(({ text }) => text.toLowerCase())
    .sort();

  expect(texts.filter((text, index) => text === texts[index + 1])).toEqual([]);
});

test('no text that is shown without a birth time mentions a house or an angle', () => {
  const entries = listEntriesExcept(['glossary', 'natal/houses', 'ASC', 'MC']);
  const pattern = /house|\b(rising|ascendant|midheaven|ASC|MC)\b/i;

  expect(entries.filter(({ text }) => pattern.test(text))).toEqual([]);
});

test('no entry has straight quotes, dashes, semicolons, exclamation marks or double spaces', () => {
  expect(ALL_ENTRIES.filter(({ text }) => /['"–—;!]| {2}/.test(text))).toEqual([]);
});

test.each(PLANETS)('every Avoid line of %s starts with an -ing verb', (transitBody) => {
  const avoidEntries = Object.keys(ASPECTS)
    .filter((aspect) => getPolarity({ transitBody, aspect }) === -1)
    .flatMap((aspect) => listEntries(ADVICE_TABLE[transitBody][ASPECTS[aspect].group]));

  expect(avoidEntries.filter(({ text }) => !/^[\w-]+ing\b/.test(text))).toEqual([]);
});
