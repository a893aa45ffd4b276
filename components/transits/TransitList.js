import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIncrementalList } from '../../hooks/useIncrementalList';
import { formatCount } from '../../utils/textFormat';
import { Overline, Title } from '../ui/AppText';
import { TransitCard } from './TransitCard';

/** Enough cards after the selected one to fill a screen, so that it can scroll to the top. */
const TRAILING_CARD_COUNT = 3;

/** The ranked transits of `day`. It opens scrolled to the one whose rank is `selectedRank`. */
export function TransitList({ day, selectedRank, scrollRef }) {
  const { formatNearbyDate } = useDateFormat();
  const { date, hits } = day.reading;
  const renderedHits = useIncrementalList(hits, selectedRank + TRAILING_CARD_COUNT);
  const hasScrolledRef = useRef(selectedRank === 1);

  function scrollToSelectedCard(event) {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      const y = event.nativeEvent.layout.y - SPACING.xs;
      // The native scroll view gets its new content size after this layout event.
      requestAnimationFrame(() => scrollRef.current?.scrollTo({ y, animated: false }));
    }
  }

  return (
    <>
      <View style={styles.header}>
        <Overline>{formatNearbyDate(date, 'full')}</Overline>
        <Title>{formatCount(hits.length, 'transit')}, strongest first</Title>
      </View>
      {renderedHits.map((hit) => {
        const isSelected = hit.rank === selectedRank;
        return (
          <View key={hit.rank} onLayout={isSelected ? scrollToSelectedCard : undefined}>
            <TransitCard hit={hit} day={day} isHero={isSelected} />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
});
