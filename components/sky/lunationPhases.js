/** How the Moon is drawn for each type of lunation. */
export const LUNATION_PHASES = {
  newMoon: { illumination: 0, phaseAngle: 0 },
  firstQuarter: { illumination: 0.5, phaseAngle: 90 },
  fullMoon: { illumination: 1, phaseAngle: 180 },
  lastQuarter: { illumination: 0.5, phaseAngle: 270 },
};
