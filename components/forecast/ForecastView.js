import { useState } from 'react';
import { SegmentedControl } from '../ui/SegmentedControl';
import { DeferredContent } from '../ui/Skeleton';
import { MonthView } from './MonthView';
import { WeekView } from './WeekView';
import { YearView } from './YearView';

const RANGES = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

export function ForecastView() {
  const [range, setRange] = useState('week');
  return (
    <>
      <SegmentedControl label="Forecast range" options={RANGES} value={range} onChange={setRange} />
      <DeferredContent key={range}>
        {range === 'week' && <WeekView />}
        {range === 'month' && <MonthView />}
        {range === 'year' && <YearView onShowWeek={() => setRange('week')} />}
      </DeferredContent>
    </>
  );
}
