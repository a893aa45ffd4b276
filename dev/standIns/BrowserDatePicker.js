import { COLORS, FONTS, RADII, SPACING } from '../../constants/theme';

const INPUT_STYLE = {
  boxSizing: 'border-box',
  width: '100%',
  padding: SPACING.lg,
  border: `1px solid ${COLORS.borderField}`,
  borderRadius: RADII.control,
  background: COLORS.backgroundRaised,
  color: COLORS.text,
  font: `22px ${FONTS.body}`,
};

/** Stands in for the date and time wheels of iOS. */
export function BrowserDatePicker({ mode, value, minimumDate, maximumDate, onChange }) {
  return (
    <input
      autoFocus
      aria-label={mode === 'date' ? 'Date' : 'Time'}
      type={mode}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={INPUT_STYLE}
    />
  );
}
