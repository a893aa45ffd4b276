import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle } from 'react-native-svg';
import { COLORS, SIZES } from '../../../constants/theme';
import { hasBirthTime } from '../../../engine/chart/natalChart';
import { formatBody } from '../../../utils/chartFormat';
import { SvgGlow } from '../../effects/SvgGlow';
import { CenteredSvg } from '../../ui/CenteredSvg';
import { AspectLayer } from './AspectLayer';
import { HouseLayer } from './HouseLayer';
import { NatalLayer } from './NatalLayer';
import { TransitLayer } from './TransitLayer';
import { computeWheelLayout, findNearestBody, VIEW_BOX_SIZE } from './wheelLayout';
import { ZodiacLayer } from './ZodiacLayer';

/** A touch that moves further than this, in dp, is a swipe. */
const MAX_TAP_TRAVEL = 10;

function describeWheel({ natalChart, transitPoints }) {
  const listPlacements = (points) =>
    points.map(({ body, sign }) => `${formatBody(body)} in ${sign}`).join(', ');
  const scope = hasBirthTime(natalChart)
    ? ` with ${natalChart.cusps.length} houses`
    : ' with an approximate Moon';
  const transits =
    transitPoints.length > 0 ? ` Today’s sky: ${listPlacements(transitPoints)}.` : '';
  return `Chart wheel${scope}: ${listPlacements(natalChart.points)}.${transits}`;
}

/** The birth chart, `size` dp wide. A tap selects the nearest glyph, so crowded ones stay usable. */
export function ChartWheel({ natalChart, transitPoints, size, onSelectBody }) {
  const layout = computeWheelLayout({ natalChart, transitPoints });
  const hasHouses = hasBirthTime(natalChart);
  const hasTransits = transitPoints.length > 0;

  function selectNearestBody({ x, y }, isSuccessful) {
    const unitsPerDp = VIEW_BOX_SIZE / size;
    const position = { x: (x - size / 2) * unitsPerDp, y: (y - size / 2) * unitsPerDp };
    const body = findNearestBody(layout, position, (SIZES.touchTarget / 2) * unitsPerDp);
    if (isSuccessful && body) {
      onSelectBody(body);
    }
  }

  const tapGesture = Gesture.Tap()
    .withTestId('wheel-tap')
    .maxDistance(MAX_TAP_TRAVEL)
    .runOnJS(true)
    .onEnd(selectNearestBody);
  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        role="img"
        aria-label={describeWheel({ natalChart, transitPoints })}
        collapsable={false}
        style={styles.wheel}
      >
        <CenteredSvg size={size} viewBoxSize={VIEW_BOX_SIZE}>
          <SvgGlow radius={VIEW_BOX_SIZE / 2} opacity={0.5} solidRatio={0.75} />
          <Circle r={layout.radii.outer} fill={COLORS.surfaceEnd} />
          <AspectLayer
            natalChart={natalChart}
            radius={hasHouses ? layout.radii.houseInner : layout.radii.houseOuter}
            layout={layout}
          />
          {hasHouses && <HouseLayer cusps={natalChart.cusps} layout={layout} />}
          <ZodiacLayer layout={layout} />
          <NatalLayer natalChart={natalChart} layout={layout} hasDegrees={!hasTransits} />
          {hasTransits && <TransitLayer layout={layout} />}
        </CenteredSvg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
