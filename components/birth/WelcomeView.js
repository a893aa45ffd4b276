import { router } from 'expo-router';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import emblemImage from '../../assets/brand/emblem.png';
import { SPACING } from '../../constants/theme';
import { useContentLayout } from '../../hooks/useContentLayout';
import { AppText, Caption, Heading, Paragraph } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { RowFill } from '../ui/Row';
import { Screen, ScreenFooter, ScrollContent } from '../ui/Screen';

/** The height in dp of the text, the privacy note and the footer. The emblem takes the rest. */
const RESERVED_HEIGHT = 385;
const MIN_EMBLEM_SIZE = 120;
const MAX_EMBLEM_SIZE = 480;

export function WelcomeView() {
  const { height } = useWindowDimensions();
  const { contentWidth, isCompact, topPadding, bottomMargin } = useContentLayout();
  const freeHeight = height - topPadding - bottomMargin - RESERVED_HEIGHT;
  const emblemSize = Math.max(MIN_EMBLEM_SIZE, Math.min(freeHeight, contentWidth, MAX_EMBLEM_SIZE));

  return (
    <Screen>
      <ScrollContent>
        <View style={styles.hero}>
          <Image
            aria-hidden
            source={emblemImage}
            style={{ width: emblemSize, height: emblemSize }}
          />
          <Heading variant="display">Ownsky</Heading>
          <Paragraph variant={isCompact ? 'body' : 'lead'} isCentered>
            Your day, read from your own birth chart.
          </Paragraph>
        </View>
        <Card style={styles.privacyNote}>
          {!isCompact && <Badge icon="lock-closed-outline" />}
          <RowFill>
            <AppText variant="bodyStrong">It all stays on this phone</AppText>
            <Paragraph>
              No account and no tracking. Your chart and readings are worked out here, and Ownsky
              never sends them anywhere.
            </Paragraph>
          </RowFill>
        </Card>
      </ScrollContent>
      <ScreenFooter>
        <Button label="Start" onPress={() => router.navigate('/birth-data')} />
        <Caption isCentered>Every feature included. Nothing to buy.</Caption>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: SPACING.sm },
  privacyNote: { flexDirection: 'row', gap: SPACING.md },
});
