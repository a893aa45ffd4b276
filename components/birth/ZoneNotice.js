import { getChartTime } from '../../engine/birth/profile';
import { useDateFormat } from '../../hooks/useDateFormat';
import { formatUtcOffset } from '../../utils/birthFormat';
import { Banner } from '../ui/Banner';
import { SegmentedControl } from '../ui/SegmentedControl';

const OCCURRENCE_NAMES = ['First', 'Second'];

/** Explains a zone lookup that gave no single offset. A repeated clock time offers the choice. */
export function ZoneNotice({ draft, offset, onChooseOffset }) {
  const { formatTime } = useDateFormat();
  const variant = offset.value === undefined ? 'error' : 'info';

  if (offset.zoneStatus === 'failed') {
    return (
      <Banner
        variant={variant}
        title="Time zone not found"
        message="Enter the UTC offset that this place had when you were born."
      />
    );
  }
  if (offset.zoneStatus === 'skipped') {
    return (
      <Banner
        variant={variant}
        title={`There was no ${formatTime(getChartTime(draft))} that day`}
        message="The clocks moved forward then. Correct the birth time, or enter the UTC offset of the clock that recorded it."
      />
    );
  }
  if (offset.zoneStatus !== 'repeated') {
    return null;
  }

  const options = offset.zoneOffsets.map((minutes, index) => ({
    value: minutes,
    label: `${OCCURRENCE_NAMES[index]} (${formatUtcOffset(minutes)})`,
  }));
  return (
    <>
      <Banner
        title={`${formatTime(getChartTime(draft))} happened twice that day`}
        message="The clocks moved back. Were you born the first time, before they changed, or the second?"
      />
      <SegmentedControl
        label="Which of the two times"
        options={options}
        value={offset.value}
        onChange={onChooseOffset}
      />
    </>
  );
}
