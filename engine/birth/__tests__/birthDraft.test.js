import { SAMPLE_BIRTHS } from '../../../dev/sampleBirths';
import {
  changeBirthMoment,
  changeCoordinates,
  createBirthDraft,
  selectBirthCity,
} from '../birthDraft';
import { resolveBirthOffset } from '../birthOffset';

const NEW_YORK_DRAFT = createBirthDraft(SAMPLE_BIRTHS.newYork);
const MADRID = {
  name: 'Madrid',
  region: 'Madrid',
  countryName: 'Spain',
  latitude: 40.42,
  longitude: -3.7,
  zoneName: 'Europe/Madrid',
};
const REPEATED_MOMENT = { birthDate: '1995-10-29', birthTime: '01:30' };
const SKIPPED_MOMENT = { birthDate: '1995-04-02', birthTime: '02:30' };
const WINTER_DATE = { birthDate: '1990-01-12' };

test('selecting a city sets the place, without repeating a name', () => {
  expect(selectBirthCity(NEW_YORK_DRAFT, MADRID)).toMatchObject({
    placeName: 'Madrid, Spain',
    latitudeText: '40.42',
    longitudeText: '-3.7',
  });
});

test('selecting a city replaces a typed offset with the zone’s', () => {
  const draft = selectBirthCity({ ...NEW_YORK_DRAFT, offsetText: '-300' }, MADRID);

  expect(resolveBirthOffset(draft).value).toBe(120);
});

test('editing coordinates clears the place name, the zone and its offset', () => {
  const draft = changeCoordinates(selectBirthCity(NEW_YORK_DRAFT, MADRID), {
    latitudeText: '35.68',
  });

  expect(draft).toMatchObject({ placeName: null, zoneName: null, latitudeText: '35.68' });
  expect(resolveBirthOffset(draft)).toMatchObject({ zoneStatus: 'absent', value: undefined });
});

test('editing the coordinates of a city keeps a typed offset', () => {
  const draft = changeCoordinates(
    { ...NEW_YORK_DRAFT, offsetText: '+9:00' },
    { latitudeText: '35' },
  );

  expect(resolveBirthOffset(draft).value).toBe(540);
});

test('without a city, a typed offset survives edits to the coordinates and date', () => {
  const manualDraft = { ...createBirthDraft(null), offsetText: '+05:30' };

  const draft = changeBirthMoment(
    changeCoordinates(manualDraft, { latitudeText: '19' }),
    WINTER_DATE,
  );

  expect(resolveBirthOffset(draft).value).toBe(330);
});

test('the offset is pending until there is a date and time', () => {
  const draft = selectBirthCity(createBirthDraft(null), MADRID);

  expect(resolveBirthOffset(draft)).toMatchObject({ zoneStatus: 'pending', value: undefined });
});

test('a typed offset overrides the zone’s', () => {
  expect(resolveBirthOffset({ ...NEW_YORK_DRAFT, offsetText: 'UTC-5' }).value).toBe(-300);
});

test('changing the date recomputes the offset', () => {
  expect(resolveBirthOffset(changeBirthMoment(NEW_YORK_DRAFT, WINTER_DATE)).value).toBe(-300);
});

test('confirming the same date keeps a saved override', () => {
  const savedDraft = createBirthDraft({ ...SAMPLE_BIRTHS.newYork, utcOffsetMinutes: -300 });

  const draft = changeBirthMoment(savedDraft, { birthDate: savedDraft.birthDate });

  expect(resolveBirthOffset(draft).value).toBe(-300);
});

test.each([
  ['repeated', REPEATED_MOMENT, [-240, -300]],
  ['skipped', SKIPPED_MOMENT, []],
])('a %s clock time has no automatic offset', (zoneStatus, moment, zoneOffsets) => {
  const offset = resolveBirthOffset(changeBirthMoment(NEW_YORK_DRAFT, moment));

  expect(offset).toEqual({ zoneStatus, zoneOffsets, value: undefined });
});

test('a repeated clock time takes the chosen offset', () => {
  const draft = {
    ...changeBirthMoment(NEW_YORK_DRAFT, REPEATED_MOMENT),
    chosenOffsetMinutes: -300,
  };

  expect(resolveBirthOffset(draft).value).toBe(-300);
});

test.each(['', 'Unknown/Zone'])('the zone %j keeps the place and gives no offset', (zoneName) => {
  const draft = selectBirthCity(NEW_YORK_DRAFT, { ...MADRID, zoneName });

  expect(draft.placeName).toBe('Madrid, Spain');
  expect(resolveBirthOffset(draft)).toMatchObject({ zoneStatus: 'failed', value: undefined });
});
