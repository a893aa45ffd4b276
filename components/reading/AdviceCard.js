import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { getSpeedClass } from '../../engine/transits/aspects';
import { formatTransit } from '../../utils/chartFormat';
import { joinDetails } from '../../utils/textFormat';
import { Overline, Paragraph } from '../ui/AppText';
import { Card, Divider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const SPEED_CLASS_LABELS = { lunar: 'Today', fast: 'This week', slow: 'This season' };

export const DO_APPEARANCE = { title: 'Do', icon: 'checkmark', color: COLORS.green };
export const AVOID_APPEARANCE = { title: 'Avoid', icon: 'close', color: COLORS.rose };

function AdviceList({ appearance, items, hits, emptyMessage, onOpenHit }) {
  const { title, icon, color } = appearance;
  return (
    <View role="list" aria-label={title}>
      <Overline role="heading" color={color} style={styles.title}>
        {title}
      </Overline>
      {items.length === 0 && <Paragraph style={styles.emptyMessage}>{emptyMessage}</Paragraph>}
      {hits.map((hit, index) => (
        <ListRow
          key={hit.rank}
          leading={<Icon name={icon} size={21} color={color} />}
          title={items[index]}
          subtitle={joinDetails(
            SPEED_CLASS_LABELS[getSpeedClass(hit.transitBody)],
            formatTransit(hit),
          )}
          trailing={null}
          onPress={() => onOpenHit(hit.rank)}
          style={styles.item}
        />
      ))}
    </View>
  );
}

export function AdviceCard({ reading, onOpenHit }) {
  const findHit = (rank) => reading.hits[rank - 1];
  return (
    <Card isHero style={styles.card}>
      <AdviceList
        appearance={DO_APPEARANCE}
        items={reading.doItems}
        hits={reading.doHitRanks.map(findHit)}
        emptyMessage="No transit is giving you a push. Set your own pace."
        onOpenHit={onOpenHit}
      />
      <Divider />
      <AdviceList
        appearance={AVOID_APPEARANCE}
        items={reading.avoidItems}
        hits={reading.avoidHitRanks.map(findHit)}
        emptyMessage="No transit is working against you. Enjoy the clear road."
        onOpenHit={onOpenHit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  title: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  emptyMessage: { paddingVertical: SPACING.sm },
  item: { alignItems: 'flex-start', minHeight: SIZES.touchTarget, paddingVertical: SPACING.sm },
});
