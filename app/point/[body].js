import { useLocalSearchParams } from 'expo-router';
import { PointView } from '../../components/point/PointView';
import { BrokenLinkScreen } from '../../components/shell/BrokenLinkScreen';
import { StackScreen } from '../../components/shell/StackScreen';
import { SCREEN_TERMS } from '../../constants/screenTerms';
import { findNatalPoint } from '../../engine/chart/natalChart';
import { useNatalChart } from '../../hooks/useStores';

export default function PointScreen() {
  const natalChart = useNatalChart();
  const point = findNatalPoint(natalChart, useLocalSearchParams().body);
  if (!point) {
    return <BrokenLinkScreen />;
  }
  return (
    <StackScreen title="Your chart" termKeys={SCREEN_TERMS.point} skeletonLayout="dial">
      <PointView natalChart={natalChart} point={point} />
    </StackScreen>
  );
}
