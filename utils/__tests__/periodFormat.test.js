import { createDateFormat } from '../dateFormat';
import { describePeriod } from '../periodFormat';

const TODAY = '2027-01-09';

const PERIOD = {
  startUtc: '2026-12-01T06:00:00.000Z',
  exactInstantsUtc: ['2027-01-20T15:30:00.000Z'],
  endUtc: '2027-03-01T18:00:00.000Z',
  nextStartUtc: null,
};

function describeTransit({ transitBody = 'Saturn', isApproximate = false, ...periodFields } = {}) {
  const settings = { languageTag: 'en-US', uses24HourClock: true, zoneName: 'UTC', today: TODAY };
  const period = { ...PERIOD, ...periodFields };
  return describePeriod({
    period,
    transitBody,
    date: TODAY,
    isApproximate,
    dateFormat: createDateFormat(settings),
  });
}

test.each([
  ['2027-01-02T12:00:00.000Z', { label: 'Peaked', value: 'Jan 2' }],
  ['2027-01-09T01:00:00.000Z', { label: 'Peak', value: 'Jan 9' }],
  ['2027-01-20T12:00:00.000Z', { label: 'Next peak', value: 'Jan 20' }],
])('describes the exact pass at %s as %o', (exactUtc, expectedPeak) => {
  expect(describeTransit({ exactInstantsUtc: [exactUtc] }).peak).toEqual(expectedPeak);
});

test('gives the peak of a fast transit a clock time', () => {
  expect(describeTransit({ transitBody: 'Mars' }).peak.value).toBe('Jan 20\n15:30');
});

test('gives an approximate peak no clock time', () => {
  expect(describeTransit({ transitBody: 'Mars', isApproximate: true }).peak.value).toBe(
    'about Jan 20',
  );
});

test('lists every exact pass', () => {
  const exactInstantsUtc = ['2026-12-10', '2027-01-20', '2027-02-15'].map(
    (date) => `${date}T12:00Z`,
  );

  expect(describeTransit({ exactInstantsUtc }).note).toBe('Exact Dec 10, Jan 20 and Feb 15.');
});

test('says that a transit turns back before it is exact', () => {
  expect(describeTransit({ exactInstantsUtc: [] })).toMatchObject({
    peak: null,
    note: 'It turns back before it is exact.',
  });
});

test('says when a transit returns', () => {
  expect(describeTransit({ nextStartUtc: '2027-10-05T12:00:00.000Z' }).note).toBe(
    'Returns Oct 5, 2027.',
  );
});
