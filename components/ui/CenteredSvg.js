import Svg from 'react-native-svg';

/** A square drawing, `size` dp wide, whose view box has its origin at the center. */
export function CenteredSvg({ size, viewBoxSize, children }) {
  const origin = -viewBoxSize / 2;
  return (
    <Svg width={size} height={size} viewBox={`${origin} ${origin} ${viewBoxSize} ${viewBoxSize}`}>
      {children}
    </Svg>
  );
}
