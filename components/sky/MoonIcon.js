import { Circle, Path } from 'react-native-svg';
import { COLORS } from '../../constants/theme';
import { buildMoonShadowPath } from '../../utils/moonPath';
import { CenteredSvg } from '../ui/CenteredSvg';

/** Keeps the lit disc from showing as a fringe around the shadow, in dp. */
const LIT_DISC_INSET = 0.3;

/** A small, flat Moon at `phase`. */
export function MoonIcon({ phase, size = 30 }) {
  return (
    <CenteredSvg size={size} viewBoxSize={size}>
      <Circle r={size / 2 - LIT_DISC_INSET} fill={COLORS.moonLight} />
      <Path d={buildMoonShadowPath(phase, size / 2)} fill={COLORS.moonShadow} />
    </CenteredSvg>
  );
}
