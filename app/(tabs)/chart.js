import { ChartView } from '../../components/chart/ChartView';
import { TabScreen } from '../../components/shell/TabScreen';
import { SCREEN_TERMS } from '../../constants/screenTerms';

export default function ChartScreen() {
  return (
    <TabScreen title="Chart" termKeys={SCREEN_TERMS.chart} skeletonLayout="wheel">
      <ChartView />
    </TabScreen>
  );
}
