import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNatalChart, useProfile } from '../../hooks/useStores';
import { formatBirthSummary } from '../../utils/birthFormat';
import { FadeUpGroup } from '../effects/FadeUpGroup';
import { openBirthDataEditor } from '../shell/navigation';
import { Caption, Title } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { PlacementTiles } from './PlacementTiles';
import { PointTable } from './PointTable';
import { WheelPanel } from './WheelPanel';

export function ChartView() {
  const dateFormat = useDateFormat();
  // Both change while another screen covers this one, whose response must not wait for the wheel.
  const natalChart = useDeferredValue(useNatalChart());
  const profile = useDeferredValue(useProfile());

  return (
    <FadeUpGroup>
      <View>
        <Title isCentered>Your birth chart</Title>
        <Caption isCentered>{formatBirthSummary(profile, dateFormat, 'long')}</Caption>
      </View>
      <PlacementTiles natalChart={natalChart} birthUtc={profile.birthUtc} />
      <WheelPanel natalChart={natalChart} />
      {profile.timeUnknown && (
        <Banner
          icon="time-outline"
          title="Birth time unknown"
          message="Houses, the Ascendant and the Midheaven move by the minute, so they are hidden. The planets are placed for noon, and your Moon is approximate."
          actions={[{ label: 'Add a birth time', onPress: openBirthDataEditor }]}
        />
      )}
      <PointTable natalChart={natalChart} birthUtc={profile.birthUtc} />
    </FadeUpGroup>
  );
}
