import { Image, StyleSheet, View } from 'react-native';
import markImage from '../../assets/brand/mark.png';
import { COLORS, SPACING } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { breakHeadline, capitalizeText } from '../../utils/textFormat';
import { Starfield } from '../effects/Starfield';
import { AVOID_APPEARANCE, DO_APPEARANCE } from '../reading/AdviceCard';
import { VibeDial } from '../reading/VibeDial';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row, RowFill } from '../ui/Row';

export const SHARE_CARD_SIZE = { width: 360, height: 640 };

/** The image has a fixed size, so its text ignores the system's text size. */
function FixedText(textProps) {
  return <AppText allowFontScaling={false} {...textProps} />;
}

function ReadingPart({ title, icon, color, lines }) {
  return (
    lines.length > 0 && (
      <View style={styles.part}>
        <FixedText variant="overline" color={color} style={styles.partTitle}>
          {title}
        </FixedText>
        <RowFill gap={6}>
          {lines.map((line) => (
            <View key={line} style={styles.part}>
              <Icon name={icon} size={14} color={color} />
              <FixedText variant="caption" style={styles.line}>
                {line}
              </FixedText>
            </View>
          ))}
        </RowFill>
      </View>
    )
  );
}

/**
 * The 9:16 picture of `reading`. It names no transit, house, sign or birth detail. `onReady` fires
 * when the emblem, the only part that loads asynchronously, is drawn.
 */
export function ShareCard({ ref, reading, onReady }) {
  const { formatDate } = useDateFormat();
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <Starfield {...SHARE_CARD_SIZE} />
      <FixedText variant="overline" color={COLORS.gold} isCentered>
        {formatDate(reading.date, 'full')}
      </FixedText>
      <View>
        <VibeDial score={reading.vibeScore} toneWord={reading.toneWord} isAnimated={false} />
        <FixedText variant="heading" isCentered>
          {breakHeadline(reading.vibeText)}
        </FixedText>
      </View>
      <Card isHero style={styles.advice}>
        <ReadingPart {...DO_APPEARANCE} lines={reading.doItems} />
        <ReadingPart {...AVOID_APPEARANCE} lines={reading.avoidItems} />
        <ReadingPart
          title="Focus"
          icon="locate-outline"
          color={COLORS.gold}
          lines={[capitalizeText(reading.focusArea)]}
        />
      </Card>
      <Row isCentered>
        <Image
          testID="share-card-emblem"
          source={markImage}
          fadeDuration={0}
          onLoadEnd={onReady}
          style={styles.emblem}
        />
        <FixedText variant="subheading">Ownsky</FixedText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SHARE_CARD_SIZE,
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACING.lg,
    backgroundColor: COLORS.background,
  },
  advice: { gap: SPACING.md, padding: SPACING.lg },
  part: { flexDirection: 'row', gap: 6 },
  partTitle: { width: 46 },
  line: { flex: 1, lineHeight: 16 },
  emblem: { width: 30, height: 30 },
});
