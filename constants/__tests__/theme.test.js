import { COLORS } from '../theme';

const TEXT_COLORS =
  'text textSecondary textMuted gold goldLight violet teal rose green fire earth air water'.split(
    ' ',
  );
const SURFACE_COLORS = ['background', 'backgroundGlow', 'surfaceStart', 'heroStart', 'selected'];
const MIN_CONTRAST = 4.5;

/** The relative luminance of WCAG 2. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(lightName, darkName) {
  return (getLuminance(COLORS[lightName]) + 0.05) / (getLuminance(COLORS[darkName]) + 0.05);
}

test.each(TEXT_COLORS)('%s has a contrast of 4.5 on every surface', (textName) => {
  const contrasts = SURFACE_COLORS.map((surfaceName) => getContrast(textName, surfaceName));

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test.each(['goldDark', 'rose'])('a button label has a contrast of 4.5 on %s', (buttonName) => {
  expect(getContrast(buttonName, 'onGold')).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
