import { StyleSheet, Text, View } from 'react-native';
import { applyOpacity, COLORS, SCORE_COLORS } from '../../constants/theme';
import { MAX_SCORE } from '../../engine/reading/limits';
import { AppText } from '../ui/AppText';

const DOT = '•';

/** Five dots, of which `score` are filled. They are text, which costs far less than five views. */
export function ScoreMeter({ score, fontSize = 22 }) {
  return (
    <AppText
      aria-hidden
      allowFontScaling={false}
      color={SCORE_COLORS[score]}
      style={[styles.meter, { fontSize }]}
    >
      {DOT.repeat(score)}
      <Text style={styles.emptyDots}>{DOT.repeat(MAX_SCORE - score)}</Text>
    </AppText>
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
  meter: { marginVertical: -7 },
  emptyDots: { color: applyOpacity(COLORS.text, 0.18) },
});
