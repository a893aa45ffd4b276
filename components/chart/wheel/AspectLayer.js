import { Circle, G, Path } from 'react-native-svg';
import { COLORS } from '../../../constants/theme';
import { findNatalAspects } from '../../../engine/chart/natalAspects';
import { findNatalPoint } from '../../../engine/chart/natalChart';
import { PLANETS } from '../../../engine/zodiac';
import { getAspectColor } from '../../../utils/astrologyColors';
import { buildLinePath, convertPolarToPoint } from '../../../utils/geometry';

/** Aspects within this orb, in degrees, get a heavier line. */
const TIGHT_ORB = 2;

/** A line for each aspect between two planets, inside a disc of `radius`. */
export function AspectLayer({ natalChart, radius, layout: { getAngle } }) {
  const getEndPoint = (body) =>
    convertPolarToPoint(radius, getAngle(findNatalPoint(natalChart, body).longitude));
  const aspects = findNatalAspects(natalChart).filter(({ secondBody }) =>
    PLANETS.includes(secondBody),
  );

  return (
    <G>
      <Circle r={radius} fill={COLORS.background} stroke={COLORS.violet} strokeOpacity={0.3} />
      {aspects.map(({ firstBody, secondBody, aspect, orb }) => (
        <Path
          key={firstBody + secondBody}
          d={buildLinePath(getEndPoint(firstBody), getEndPoint(secondBody))}
          stroke={getAspectColor(aspect)}
          strokeOpacity={0.8}
          strokeWidth={orb <= TIGHT_ORB ? 1.4 : 0.8}
          strokeLinecap="round"
        />
      ))}
    </G>
  );
}
