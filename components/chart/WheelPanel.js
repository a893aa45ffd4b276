import { useCallback, useState } from 'react';
import { SPACING } from '../../constants/theme';
import { computeSkyOverview } from '../../engine/sky/skyOverview';
import { useCalculation } from '../../hooks/useCalculation';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useClockStore } from '../../hooks/useStores';
import { CalculationFailureBanner } from '../shell/CalculationFailure';
import { openNatalPoint } from '../shell/navigation';
import { Caption } from '../ui/AppText';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ChartWheel } from './wheel/ChartWheel';

const MAX_WHEEL_SIZE = 540;

const WHEEL_OPTIONS = [
  { value: false, label: 'Birth chart' },
  { value: true, label: 'With today’s sky' },
];

export function WheelPanel({ natalChart }) {
  const { contentWidth } = useContentLayout();
  const [hasTransits, setHasTransits] = useState(false);
  const instantUtc = useClockStore((state) => (hasTransits ? state.nowUtc : null));
  const {
    value: transitPoints,
    hasFailed,
    retry,
  } = useCalculation(
    useCallback(() => (instantUtc ? computeSkyOverview({ instantUtc }).planets : []), [instantUtc]),
  );
  const hint = hasTransits
    ? 'The outer ring is where the planets are now.'
    : 'Tap a planet to see what it means for you.';

  return (
    <>
      <ChartWheel
        natalChart={natalChart}
        transitPoints={transitPoints ?? []}
        size={Math.min(contentWidth + SPACING.lg, MAX_WHEEL_SIZE)}
        onSelectBody={openNatalPoint}
      />
      <SegmentedControl
        label="Wheel"
        options={WHEEL_OPTIONS}
        value={hasTransits}
        onChange={setHasTransits}
      />
      {hasFailed ? (
        <CalculationFailureBanner onRetry={retry} />
      ) : (
        <Caption isCentered>{hint}</Caption>
      )}
    </>
  );
}
