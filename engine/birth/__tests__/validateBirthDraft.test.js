import { SAMPLE_BIRTHS } from '../../../dev/sampleBirths';
import { createBirthDraft } from '../birthDraft';
import { getBirthUtc } from '../profile';
import { validateBirthDraft } from '../validateBirthDraft';

const TODAY = '2027-01-09';

const validateChanges = (changes) =>
  validateBirthDraft({ ...createBirthDraft(SAMPLE_BIRTHS.newYork), ...changes }, TODAY);

test.each(Object.entries(SAMPLE_BIRTHS))(
  'an unedited %s draft gives its birth data',
  (_, birth) => {
    expect(validateBirthDraft(createBirthDraft(birth), TODAY).birthData).toEqual(birth);
  },
);

test('lists the missing fields of an empty draft in form order', () => {
  const { invalidFields } = validateBirthDraft(createBirthDraft(null), TODAY);

  expect(invalidFields).toEqual(['birthDate', 'birthTime', 'coordinates', 'offset']);
});

test.each([
  { birthDate: '1900-01-01' },
  { birthDate: TODAY },
  { latitudeText: '66.5' },
  { latitudeText: '-89.9', houseSystem: 'whole' },
  { longitudeText: '-180' },
  { offsetText: '-720' },
  { offsetText: '0' },
  { offsetText: '840' },
])('accepts %j', (changes) => {
  expect(validateChanges(changes).invalidFields).toEqual([]);
});

test.each([
  [{ birthDate: '1899-12-31' }, 'birthDate'],
  [{ birthDate: '2027-01-10' }, 'birthDate'],
  [{ birthTime: null }, 'birthTime'],
  [{ latitudeText: '-66.51' }, 'houseSystem'],
  [{ latitudeText: '90', houseSystem: 'whole' }, 'coordinates'],
  [{ longitudeText: '180.1' }, 'coordinates'],
  [{ offsetText: '841' }, 'offset'],
  [{ offsetText: '-4' }, 'offset'],
  [{ offsetText: '' }, 'offset'],
])('rejects %j as an invalid %s', (changes, field) => {
  expect(validateChanges(changes)).toMatchObject({ invalidFields: [field], birthData: null });
});

test.each([
  ['trims a label', ' Ada ', 'Ada'],
  ['converts a blank label to null', '  ', null],
  ['truncates a label to 60 characters', 'a'.repeat(61), 'a'.repeat(60)],
])('%s', (_, label, expectedLabel) => {
  expect(validateChanges({ label }).birthData.label).toBe(expectedLabel);
});

test('with the time unknown, drops the entered time and uses local noon', () => {
  const { birthData } = validateChanges({ timeUnknown: true });

  expect(birthData.birthTime).toBeNull();
  expect(getBirthUtc(birthData)).toBe('1990-04-12T16:00:00.000Z');
});

test('with the time unknown, a polar birth takes Whole Sign', () => {
  const { birthData } = validateChanges({ timeUnknown: true, latitudeText: '69.65' });

  expect(birthData.houseSystem).toBe('whole');
});
