import { View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNatalChart } from '../../hooks/useStores';
import { Caption, Heading } from '../ui/AppText';
import { ReadingView } from './ReadingView';

/** A day opened from Forecast or History. */
export function DayView({ day }) {
  const { formatNearbyDate } = useDateFormat();
  const hasEarlierChart = day.natalChart.chartVersion !== useNatalChart().chartVersion;
  return (
    <>
      <View>
        <Heading isCentered>{formatNearbyDate(day.reading.date, 'full')}</Heading>
        {!day.isSaved && <Caption isCentered>Saved when you open Ownsky on the day</Caption>}
        {hasEarlierChart && <Caption isCentered>From your earlier birth data</Caption>}
      </View>
      <ReadingView day={day} />
    </>
  );
}
