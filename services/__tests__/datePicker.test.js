import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { Platform } from 'react-native';
import { createDatePicker } from '../datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const DATE_OPTIONS = { mode: 'date', value: '1990-04-12', maximumDate: '2027-01-09' };
const TIME_OPTIONS = { mode: 'time', value: '14:30', uses24HourClock: true };

const SELECTIONS = [
  { options: DATE_OPTIONS, instantUtc: '1958-08-20T12:00:00Z', expected: '1958-08-20' },
  { options: DATE_OPTIONS, instantUtc: '1900-01-01T00:00:00Z', expected: '1900-01-01' },
  { options: DATE_OPTIONS, instantUtc: '2027-01-09T23:59:59Z', expected: '2027-01-09' },
  { options: TIME_OPTIONS, instantUtc: '2000-01-01T00:05:00Z', expected: '00:05' },
  { options: TIME_OPTIONS, instantUtc: '2000-01-01T23:59:00Z', expected: '23:59' },
];

function selectInstant(nativeProps, instant) {
  const selection = new Date(instant);
  nativeProps.onValueChange({ nativeEvent: { timestamp: selection.getTime() } }, selection);
}

describe('the Android dialog', () => {
  function openDialog(options) {
    const result = createDatePicker().open(options);
    const [nativeProps] = DateTimePickerAndroid.open.mock.lastCall;
    return { result, nativeProps };
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('has the dialog presentation', () => {
    expect(createDatePicker().presentation).toBe('dialog');
  });

  test('shows a date as noon in UTC', () => {
    const { nativeProps } = openDialog(DATE_OPTIONS);

    expect(nativeProps).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('1990-04-12T12:00:00Z'),
    });
  });

  test('reaches back before 1970 when only a maximum date is given', () => {
    const { nativeProps } = openDialog(DATE_OPTIONS);

    expect(nativeProps.minimumDate).toEqual(new Date('1900-01-01T00:00:00Z'));
  });

  test('includes the whole of the minimum and maximum dates', () => {
    const { nativeProps } = openDialog({ ...DATE_OPTIONS, minimumDate: '1958-08-20' });

    expect(nativeProps).toMatchObject({
      minimumDate: new Date('1958-08-20T00:00:00Z'),
      maximumDate: new Date('2027-01-09T23:59:59Z'),
    });
  });

  test('starts a date on the year list', () => {
    expect(openDialog(DATE_OPTIONS).nativeProps.startOnYearSelection).toBe(true);
  });

  test.each([true, false])('passes uses24HourClock %s to the clock', (uses24HourClock) => {
    const { nativeProps } = openDialog({ ...TIME_OPTIONS, uses24HourClock });

    expect(nativeProps.is24Hour).toBe(uses24HourClock);
  });

  test.each(SELECTIONS)('resolves to $expected', async ({ options, instantUtc, expected }) => {
    const { result, nativeProps } = openDialog(options);

    selectInstant(nativeProps, instantUtc);

    expect(await result).toBe(expected);
  });

  test.each([
    { mode: 'date', start: 0, end: 10 },
    { mode: 'time', start: 11, end: 16 },
  ])('returns any $mode unchanged when it is confirmed as shown', async ({ mode, start, end }) => {
    const values = fc
      .date({ min: new Date('1900-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
      .map((instant) => instant.toISOString().slice(start, end));

    await fc.assert(
      fc.asyncProperty(values, async (value) => {
        const { result, nativeProps } = openDialog({ mode, value });

        selectInstant(nativeProps, nativeProps.value);

        expect(await result).toBe(value);
      }),
    );
  });

  test('resolves to null when dismissed', async () => {
    const { result, nativeProps } = openDialog(DATE_OPTIONS);

    nativeProps.onDismiss();

    expect(await result).toBeNull();
  });

  test('rejects when the dialog cannot open', async () => {
    const { result, nativeProps } = openDialog(DATE_OPTIONS);

    nativeProps.onError(new Error('E_NO_ACTIVITY'));

    await expect(result).rejects.toThrow('E_NO_ACTIVITY');
  });
});

describe('the iOS picker', () => {
  function renderPicker(options) {
    const { Picker } = createDatePicker();
    const onChange = jest.fn();
    render(<Picker {...options} onChange={onChange} />);
    const [nativeProps] = DateTimePicker.mock.lastCall;
    return { onChange, nativeProps };
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('has the inline presentation', () => {
    expect(createDatePicker().presentation).toBe('inline');
  });

  test('shows wheels in the dark theme', () => {
    const { nativeProps } = renderPicker(DATE_OPTIONS);

    expect(nativeProps).toMatchObject({ display: 'spinner', themeVariant: 'dark' });
  });

  test('shows midnight in UTC with a nonzero timestamp', () => {
    const { nativeProps } = renderPicker({ ...TIME_OPTIONS, value: '00:00' });

    expect(nativeProps).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T00:00:00Z'),
    });
  });

  test.each(SELECTIONS)('reports $expected', ({ options, instantUtc, expected }) => {
    const { onChange, nativeProps } = renderPicker(options);

    selectInstant(nativeProps, instantUtc);

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});
