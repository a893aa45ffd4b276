import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { COLORS } from '../../constants/theme';
import { formatPoint } from '../../utils/geometry';
import { hashToFraction } from '../../utils/hashToFraction';

const STAR_LAYERS = [
  { seed: 1, starCount: 44, diameter: 1, opacity: 0.22 },
  { seed: 101, starCount: 18, diameter: 1.5, opacity: 0.3 },
  { seed: 201, starCount: 6, diameter: 2.2, opacity: 0.38 },
];

/** Each star is a very short line with round caps, so that a layer is one path. */
function buildStarPath({ seed, starCount }, width, height) {
  return Array.from({ length: starCount }, (_, index) => {
    const x = hashToFraction(seed + 2 * index) * width;
    const y = hashToFraction(seed + 2 * index + 1) * height;
    return `M${formatPoint({ x, y })}h0.01`;
  }).join('');
}

/** The static night sky behind every screen. */
export function Starfield({ width, height }) {
  const skyId = useId();
  const glowId = useId();

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={COLORS.backgroundRaised} />
            <Stop offset="0.75" stopColor={COLORS.background} />
          </LinearGradient>
          <RadialGradient
            id={glowId}
            cx={width / 2}
            cy={height * 0.16}
            r={height * 0.46}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset="0" stopColor={COLORS.backgroundGlow} />
            <Stop offset="1" stopColor={COLORS.backgroundGlow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${skyId})`} />
        <Rect width={width} height={height} fill={`url(#${glowId})`} />
        {STAR_LAYERS.map((layer) => (
          <Path
            key={layer.seed}
            d={buildStarPath(layer, width, height)}
            stroke={COLORS.text}
            strokeOpacity={layer.opacity}
            strokeWidth={layer.diameter}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
