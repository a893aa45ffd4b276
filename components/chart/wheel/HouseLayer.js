import { Circle, G, Path } from 'react-native-svg';
import { COLORS, FONTS } from '../../../constants/theme';
import { normalizeDegrees } from '../../../engine/angles';
import { buildRadialPath, convertPolarToPoint } from '../../../utils/geometry';
import { WheelLabel } from './WheelLabel';

/** How far the ASC and MC lines reach beyond the outer ring. */
const ANGLE_LINE_OVERHANG = 4;

function getHouseMidpoint(cusps, index) {
  const { longitude } = cusps[index];
  const nextLongitude = cusps[(index + 1) % cusps.length].longitude;
  return longitude + normalizeDegrees(nextLongitude - longitude) / 2;
}

/** The cusps and numbers of the houses, with the ASC and MC lines. */
export function HouseLayer({ cusps, layout: { radii, getAngle, angleLabels } }) {
  const cuspAngles = cusps.map((cusp) => getAngle(cusp.longitude));
  const axisAngles = angleLabels.map((label) => label.trueAngle);
  const innerAxisPath = buildRadialPath(axisAngles, radii.houseInner, radii.zodiacInner);
  const outerAxisPath = buildRadialPath(
    axisAngles,
    radii.zodiacOuter,
    radii.outer + ANGLE_LINE_OVERHANG,
  );

  return (
    <G>
      <G fill="none" stroke={COLORS.violet} strokeOpacity={0.3}>
        <Path d={buildRadialPath(cuspAngles, radii.houseInner, radii.zodiacInner)} />
        <Circle r={radii.houseOuter} />
      </G>
      <Path d={innerAxisPath + outerAxisPath} stroke={COLORS.gold} strokeWidth={1.5} />
      {cusps.map(({ house }, index) => (
        <WheelLabel
          key={house}
          {...convertPolarToPoint(radii.houseNumber, getAngle(getHouseMidpoint(cusps, index)))}
          text={String(house)}
          size={10}
        />
      ))}
      {angleLabels.map(({ body, center }) => (
        <WheelLabel
          key={body}
          {...center}
          text={body}
          color={COLORS.goldLight}
          font={FONTS.bodyStrong}
        />
      ))}
    </G>
  );
}
