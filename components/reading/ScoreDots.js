import { StyleSheet, View } from 'react-native';
import { applyOpacity, COLORS, RADII, SCORE_COLORS } from '../../constants/theme';
import { SCORES } from '../../engine/reading/limits';
import { AppText } from '../ui/AppText';

const EMPTY_DOT_COLOR = applyOpacity(COLORS.text, 0.18);

/** Five dots, of which `score` are filled. The control around it speaks the score. */
export function ScoreMeter({ score, dotSize = 6 }) {
  const getDotStyle = (value) => ({
    width: dotSize,
    height: dotSize,
    backgroundColor: value <= score ? SCORE_COLORS[score] : EMPTY_DOT_COLOR,
  });
  return (
    <View style={styles.meter}>
      {SCORES.map((value) => (
        <View key={value} style={[styles.dot, getDotStyle(value)]} />
      ))}
    </View>
  );
}

/** A Vibe score as a digit above its meter. */
export function ScoreDots({ score }) {
  return (
    <View style={styles.container}>
      <AppText variant="heading" color={SCORE_COLORS[score]} isDense>
        {score}
      </AppText>
      <ScoreMeter score={score} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  meter: { flexDirection: 'row', gap: 2 },
  dot: { borderRadius: RADII.pill },
});
