import { StyleSheet } from 'react-native';
import { applyOpacity, COLORS, RADII, SCORE_COLORS, SPACING } from '../../constants/theme';
import { MAX_SCORE, SCORES } from '../../engine/reading/limits';
import { formatMood } from '../../utils/readingFormat';
import { ScalePressable } from '../effects/ScalePressable';
import { AppText, Caption } from '../ui/AppText';
import { Row } from '../ui/Row';

function MoodOption({ mood, isSelected, onPress }) {
  const color = SCORE_COLORS[mood];
  const selectedStyle = { borderColor: color, backgroundColor: applyOpacity(color, 0.16) };
  return (
    <ScalePressable
      role="radio"
      label={`${formatMood(mood)}, ${mood} of ${MAX_SCORE}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && selectedStyle]}
    >
      <AppText variant="subheading" color={isSelected ? color : COLORS.text} isDense>
        {mood}
      </AppText>
      <Caption color={isSelected ? color : COLORS.textMuted} isDense>
        {formatMood(mood)}
      </Caption>
    </ScalePressable>
  );
}

/** How the day felt, from 1 to 5. Pressing the selected mood clears it. */
export function MoodPicker({ value, onChange }) {
  return (
    <Row role="radiogroup" aria-label="How the day felt" gap={6}>
      {SCORES.map((mood) => (
        <MoodOption
          key={mood}
          mood={mood}
          isSelected={mood === value}
          onPress={() => onChange(mood === value ? null : mood)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: COLORS.transparent,
    backgroundColor: applyOpacity(COLORS.violet, 0.1),
  },
});
