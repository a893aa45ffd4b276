import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { COLORS, SCORE_COLORS } from '../../constants/theme';
import { MAX_SCORE } from '../../engine/reading/limits';
import { buildArcPath, buildRadialPath, listAngles } from '../../utils/geometry';
import { formatVibeScore } from '../../utils/readingFormat';
import { SvgGlow } from '../effects/SvgGlow';
import { AppText } from '../ui/AppText';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const WIDTH = 204;
const HEIGHT = 178;
const ARC_RADIUS = 80;
const START_ANGLE = 220;
const SWEEP_ANGLE = 260;
const ARC_LENGTH = (2 * Math.PI * ARC_RADIUS * SWEEP_ANGLE) / 360;
const FILL_DURATION_MS = 600;

const ARC_PROPS = {
  d: buildArcPath(ARC_RADIUS, START_ANGLE, -SWEEP_ANGLE),
  fill: 'none',
  strokeWidth: 8,
  strokeLinecap: 'round',
};

const listTickAngles = (intervalCount) =>
  listAngles({
    startAngle: START_ANGLE,
    step: -SWEEP_ANGLE / intervalCount,
    count: intervalCount + 1,
  });
const MINOR_TICKS_PATH = buildRadialPath(listTickAngles(MAX_SCORE * 10), 92, 96);
const MAJOR_TICKS_PATH = buildRadialPath(listTickAngles(MAX_SCORE), 92, 100);

function FilledArc({ score, isAnimated }) {
  const gradientId = useId();
  const targetOffset = ARC_LENGTH * (1 - score / MAX_SCORE);
  const dashOffset = useSharedValue(isAnimated ? ARC_LENGTH : targetOffset);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  useEffect(() => {
    dashOffset.set(withTiming(targetOffset, { duration: FILL_DURATION_MS }));
  }, [dashOffset, targetOffset]);

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={COLORS.violet} />
          <Stop offset="1" stopColor={COLORS.goldLight} />
        </LinearGradient>
      </Defs>
      <AnimatedPath
        {...ARC_PROPS}
        stroke={`url(#${gradientId})`}
        strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
        animatedProps={animatedProps}
      />
    </>
  );
}

/** The Vibe score on a dial. Its text keeps its size, because the dial's size is fixed. */
export function VibeDial({ score, toneWord, isAnimated = true }) {
  const summary = `${formatVibeScore(score)}, ${toneWord}`;
  return (
    <View accessible role="img" aria-label={summary} style={styles.dial}>
      <Svg width={WIDTH} height={HEIGHT} viewBox={`${-WIDTH / 2} ${-WIDTH / 2} ${WIDTH} ${HEIGHT}`}>
        <SvgGlow radius={76} opacity={0.8} />
        <Path d={MINOR_TICKS_PATH} stroke={COLORS.gold} strokeOpacity={0.45} />
        <Path d={MAJOR_TICKS_PATH} stroke={COLORS.gold} strokeOpacity={0.85} />
        <Path {...ARC_PROPS} stroke={COLORS.track} />
        <FilledArc score={score} isAnimated={isAnimated} />
      </Svg>
      <View style={styles.center}>
        <AppText variant="display" allowFontScaling={false} style={styles.score}>
          {score}
          <AppText
            variant="heading"
            color={COLORS.textMuted}
            allowFontScaling={false}
            style={styles.scale}
          >
            /{MAX_SCORE}
          </AppText>
        </AppText>
        <AppText variant="bodyStrong" color={SCORE_COLORS[score]} allowFontScaling={false}>
          {toneWord}
        </AppText>
      </View>
    </View>
  );
}

const SCORE_LINE_HEIGHT = 74;

const styles = StyleSheet.create({
  dial: { alignSelf: 'center' },
  center: { position: 'absolute', top: 56, left: 0, right: 0, alignItems: 'center' },
  score: { fontSize: 64, lineHeight: SCORE_LINE_HEIGHT },
  scale: { lineHeight: SCORE_LINE_HEIGHT },
});
