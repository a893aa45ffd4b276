import { formatUtcOffset } from '../../utils/birthFormat';
import { OFFSET_ERRORS } from './formMessages';
import { NumberField } from './NumberField';

/** The UTC offset as text. Until the user types, it shows the resolved offset. */
export function OffsetField({ offsetText, offset, onChangeText }) {
  const resolvedText = offset.value === undefined ? '' : formatUtcOffset(offset.value);
  return (
    <NumberField
      label="UTC offset"
      value={offsetText ?? resolvedText}
      parsed={offset}
      errorMessages={OFFSET_ERRORS}
      formatValue={(minutes) => `${formatUtcOffset(minutes)} at your birth`}
      emptyHint="At your birth, daylight saving included: −4:00, or −240 in minutes."
      onChangeText={onChangeText}
    />
  );
}
