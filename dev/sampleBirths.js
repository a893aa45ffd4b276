/** Invented births. */
const NEW_YORK = {
  label: 'Sample',
  birthDate: '1990-04-12',
  birthTime: '14:30',
  timeUnknown: false,
  placeName: 'New York City, New York, United States',
  latitude: 40.71,
  longitude: -74.01,
  zoneName: 'America/New_York',
  utcOffsetMinutes: -240,
  houseSystem: 'placidus',
};

export const SAMPLE_BIRTHS = {
  newYork: NEW_YORK,

  /** The Moon moves from Scorpio to Sagittarius during this day. */
  timeUnknown: { ...NEW_YORK, birthDate: '1990-04-13', birthTime: null, timeUnknown: true },

  polar: {
    ...NEW_YORK,
    birthDate: '1990-12-21',
    birthTime: '11:00',
    placeName: 'Tromsø, Troms, Norway',
    latitude: 69.65,
    longitude: 18.96,
    zoneName: 'Europe/Oslo',
    utcOffsetMinutes: 60,
    houseSystem: 'whole',
  },

  /** Seven bodies are in Capricorn. */
  cluster: {
    ...NEW_YORK,
    birthDate: '1994-01-11',
    birthTime: '12:00',
    placeName: 'London, England, United Kingdom',
    latitude: 51.51,
    longitude: -0.13,
    zoneName: 'Europe/London',
    utcOffsetMinutes: 0,
  },

  longText: {
    ...NEW_YORK,
    label: 'A sample label that fills all sixty characters of this field',
    birthDate: '1989-11-28',
    birthTime: '07:50',
    placeName:
      'Sv. Trojica v Slov. Goricah, Municipality of Sveta Trojica v Slovenskih Goricah, Slovenia',
    latitude: 46.577,
    longitude: 15.877,
    zoneName: 'Europe/Ljubljana',
    utcOffsetMinutes: 60,
  },
};
