import { useId } from 'react';
import { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { COLORS } from '../../constants/theme';
import { buildLitMoonPath } from '../../utils/moonPath';
import { CenteredSvg } from '../ui/CenteredSvg';

export const MOON_RADIUS = 100;

/** The larger lunar seas as ellipses, north up. */
const MARIA = [
  { cx: -26, cy: -50, rx: 33, ry: 27 },
  { cx: -62, cy: -12, rx: 30, ry: 50 },
  { cx: 24, cy: -42, rx: 22, ry: 21 },
  { cx: 44, cy: -12, rx: 27, ry: 24 },
  { cx: 76, cy: -28, rx: 13, ry: 17 },
  { cx: 70, cy: 16, rx: 16, ry: 24 },
  { cx: 48, cy: 28, rx: 12, ry: 13 },
  { cx: -22, cy: 34, rx: 26, ry: 22 },
  { cx: -55, cy: 42, rx: 14, ry: 14 },
  { cx: 0, cy: -16, rx: 17, ry: 13 },
  { cx: -2, cy: -80, rx: 38, ry: 9 },
];

function SphereGradient({ id, centerColor, limbColor }) {
  return (
    <RadialGradient id={id} cx={0} cy={0} r={MOON_RADIUS} gradientUnits="userSpaceOnUse">
      <Stop offset="0.35" stopColor={centerColor} />
      <Stop offset="1" stopColor={limbColor} />
    </RadialGradient>
  );
}

/** The Moon at `phase`, drawn around the SVG origin with its seas. */
export function MoonDisc({ phase }) {
  const [shadowId, lightId, mareId] = [useId(), useId(), useId()];
  return (
    <G>
      <Defs>
        <SphereGradient
          id={shadowId}
          centerColor={COLORS.moonShadow}
          limbColor={COLORS.moonShadowLimb}
        />
        <SphereGradient id={lightId} centerColor={COLORS.moonLight} limbColor={COLORS.moonLimb} />
        <RadialGradient id={mareId}>
          <Stop offset="0.55" stopColor={COLORS.surfaceEnd} stopOpacity={0.26} />
          <Stop offset="1" stopColor={COLORS.surfaceEnd} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle
        r={MOON_RADIUS}
        fill={`url(#${shadowId})`}
        stroke={COLORS.violet}
        strokeOpacity={0.3}
      />
      <Path d={buildLitMoonPath(phase, MOON_RADIUS)} fill={`url(#${lightId})`} />
      {MARIA.map((mare, index) => (
        <Ellipse key={index} {...mare} fill={`url(#${mareId})`} />
      ))}
    </G>
  );
}

/** A small, flat Moon at `phase`. */
export function MoonIcon({ phase, size = 30 }) {
  return (
    <CenteredSvg size={size} viewBoxSize={2 * MOON_RADIUS}>
      <Circle r={MOON_RADIUS} fill={COLORS.moonShadow} />
      <Path d={buildLitMoonPath(phase, MOON_RADIUS)} fill={COLORS.moonLight} />
    </CenteredSvg>
  );
}
