import { Circle, G, Path } from 'react-native-svg';
import { COLORS } from '../../../constants/theme';
import { DEGREES_PER_SIGN, SIGNS } from '../../../engine/zodiac';
import { getSignColor } from '../../../utils/astrologyColors';
import {
  buildArcPath,
  buildRadialPath,
  convertPolarToPoint,
  listAngles,
} from '../../../utils/geometry';
import { GlyphPath } from '../../ui/Glyph';

const TICK_STEP = 5;
const TICK_LENGTH = 3;

export function ZodiacLayer({ layout: { radii, getAngle } }) {
  const startAngle = getAngle(0);
  const signAngles = listAngles({ startAngle, step: DEGREES_PER_SIGN, count: SIGNS.length });
  const tickAngles = listAngles({ startAngle, step: TICK_STEP, count: 360 / TICK_STEP });
  const ringWidth = radii.zodiacOuter - radii.zodiacInner;

  return (
    <G>
      <Circle r={radii.signGlyph} fill="none" stroke={COLORS.heroStart} strokeWidth={ringWidth} />
      {SIGNS.map((sign, index) => (
        <G key={sign}>
          <Path
            d={buildArcPath(radii.signGlyph, signAngles[index], DEGREES_PER_SIGN)}
            fill="none"
            stroke={getSignColor(sign)}
            strokeOpacity={0.1}
            strokeWidth={ringWidth}
          />
          <GlyphPath
            name={sign}
            {...convertPolarToPoint(radii.signGlyph, signAngles[index] + DEGREES_PER_SIGN / 2)}
            size={ringWidth * 0.68}
            color={getSignColor(sign)}
          />
        </G>
      ))}
      <G fill="none" stroke={COLORS.gold}>
        <Path
          d={buildRadialPath(signAngles, radii.zodiacInner, radii.zodiacOuter)}
          strokeOpacity={0.45}
        />
        <Path
          d={buildRadialPath(tickAngles, radii.zodiacInner - TICK_LENGTH, radii.zodiacInner)}
          strokeOpacity={0.4}
        />
        <Circle r={radii.zodiacInner} strokeOpacity={0.6} />
        <Circle r={radii.zodiacOuter} strokeWidth={1.6} />
      </G>
    </G>
  );
}
