import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useReminderStore } from '../../hooks/useStores';
import { ReminderBanners } from '../settings/ReminderBanners';
import { AppText, Paragraph } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button, TextButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row, RowFill } from '../ui/Row';

/** The one-time offer of the daily reminder. Once `isAccepted`, it shows the outcome instead. */
export function ReminderOffer({ isAccepted, onAccept }) {
  const { formatTime } = useDateFormat();
  const { dailyEnabled, dailyTime } = useReminderStore((state) => state.preferences);
  const updatePreferences = useReminderStore((state) => state.updatePreferences);

  function acceptOffer() {
    onAccept();
    updatePreferences({ dailyEnabled: true, offerAnswered: true });
  }

  if (isAccepted) {
    const message = `Your reminder is set for ${formatTime(dailyTime)}. You can change it in Settings.`;
    return (
      <ReminderBanners>
        {dailyEnabled && <Banner variant="success" message={message} />}
      </ReminderBanners>
    );
  }
  return (
    <Card>
      <Row gap={SPACING.md}>
        <Badge icon="notifications-outline" />
        <RowFill>
          <AppText variant="subheading">Want a daily reminder?</AppText>
        </RowFill>
      </Row>
      <Paragraph>
        One notification at {formatTime(dailyTime)}, with nothing from your chart in it.
      </Paragraph>
      <Row isSpread isWrapping style={styles.actions}>
        <TextButton
          label="No thanks"
          color={COLORS.textMuted}
          onPress={() => updatePreferences({ offerAnswered: true })}
        />
        <Button label="Remind me" onPress={acceptOffer} />
      </Row>
      <ReminderBanners />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: SPACING.xs },
});
