const TITLE_FORMATTERS = {
  newMoon: () => 'New moon',
  firstQuarter: () => 'First quarter moon',
  fullMoon: () => 'Full moon',
  lastQuarter: () => 'Last quarter moon',
  solarEclipse: () => 'Solar eclipse',
  lunarEclipse: () => 'Lunar eclipse',
  stationRetrograde: ({ body }) => `${body} turns retrograde`,
  stationDirect: ({ body }) => `${body} turns direct`,
  ingress: ({ body, sign }) => `${body} enters ${sign}`,
};

export function formatSkyEventTitle(event) {
  return TITLE_FORMATTERS[event.type](event);
}

/** Formats `illumination` (0 to 1), as in '59% lit'. */
export function formatIllumination(illumination) {
  return `${Math.round(illumination * 100)}% lit`;
}
