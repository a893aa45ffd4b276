import { useId } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { COLORS } from '../../constants/theme';

/** A disc of light around the SVG origin that fades out from `solidRatio` of its `radius`. */
export function SvgGlow({ radius, opacity, solidRatio = 0, color = COLORS.glow }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={solidRatio} stopColor={color} stopOpacity={opacity} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={radius} fill={`url(#${gradientId})`} />
    </>
  );
}
