import { Image, StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import moonImage from '../../assets/brand/moon.png';
import { COLORS } from '../../constants/theme';
import { buildRadialPath, listAngles } from '../../utils/geometry';
import { buildMoonShadowPath } from '../../utils/moonPath';
import { SvgGlow } from '../effects/SvgGlow';
import { CenteredSvg } from '../ui/CenteredSvg';

const MOON_RADIUS = 100;
const HALO_RADIUS = 136;
/** Slightly larger than the Moon, so that no lit fringe shows around the dark limb. */
const SHADOW_RADIUS = 100.5;
const TICKS_PATH = buildRadialPath(listAngles({ step: 6, count: 60 }), 116, 120);

/** Translucent shadows on both sides of the true terminator add up to a soft edge. */
const TERMINATOR_SHIFTS = [-0.09, -0.06, -0.04, -0.02, 0, 0.02, 0.05];
const SHADOW_LAYER_OPACITY = 0.24;

function shiftTerminator({ illumination, phaseAngle }, shift) {
  return { illumination: illumination * (1 + shift * (1 - illumination)), phaseAngle };
}

/** The Moon at `phase` in its halo, `size` dp wide in all. */
export function MoonDisc({ phase, size }) {
  const diameter = (size * MOON_RADIUS) / HALO_RADIUS;
  return (
    <View style={styles.stack}>
      <CenteredSvg size={size} viewBoxSize={2 * HALO_RADIUS}>
        <SvgGlow radius={HALO_RADIUS} opacity={0.55} solidRatio={0.55} />
        <Path d={TICKS_PATH} stroke={COLORS.gold} strokeOpacity={0.45} />
      </CenteredSvg>
      <Image source={moonImage} style={[styles.layer, { width: diameter, height: diameter }]} />
      <View style={styles.layer}>
        <CenteredSvg size={size} viewBoxSize={2 * HALO_RADIUS}>
          {TERMINATOR_SHIFTS.map((shift) => (
            <Path
              key={shift}
              d={buildMoonShadowPath(shiftTerminator(phase, shift), SHADOW_RADIUS)}
              fill={COLORS.moonNight}
              fillOpacity={SHADOW_LAYER_OPACITY}
            />
          ))}
          <Circle r={SHADOW_RADIUS} fill="none" stroke={COLORS.violet} strokeOpacity={0.25} />
        </CenteredSvg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
});
