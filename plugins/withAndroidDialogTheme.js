const { AndroidConfig, withAndroidColors, withAndroidStyles } = require('expo/config-plugins');
const palette = require('../constants/palette.json');

const { Colors, Styles } = AndroidConfig;

const COLORS = {
  accent: palette.gold,
  dialogBackground: palette.surfaceStart,
  dialogHeader: palette.heroStart,
};

const STYLES = [
  {
    group: Styles.getAppThemeGroup(),
    items: {
      colorAccent: '@color/accent',
      'android:datePickerDialogTheme': '@style/PickerDialog',
      'android:timePickerDialogTheme': '@style/PickerDialog',
    },
  },
  {
    group: { name: 'PickerDialog', parent: 'Theme.AppCompat.Dialog' },
    items: {
      colorAccent: '@color/accent',
      'android:colorBackground': '@color/dialogBackground',
      'android:datePickerStyle': '@style/DatePickerWidget',
      'android:timePickerStyle': '@style/TimePickerWidget',
    },
  },
  {
    group: { name: 'DatePickerWidget', parent: 'android:Widget.Material.DatePicker' },
    items: { 'android:headerBackground': '@color/dialogHeader' },
  },
  {
    group: { name: 'TimePickerWidget', parent: 'android:Widget.Material.TimePicker' },
    items: {
      'android:headerBackground': '@color/dialogHeader',
      'android:numbersBackgroundColor': '@color/dialogHeader',
    },
  },
];

function addColors(config) {
  for (const [name, value] of Object.entries(COLORS)) {
    config.modResults = Colors.assignColorValue(config.modResults, { name, value });
  }
  return config;
}

function addStyles(config) {
  for (const { group, items } of STYLES) {
    for (const [name, value] of Object.entries(items)) {
      const item = { add: true, parent: group, name, value };
      config.modResults = Styles.assignStylesValue(config.modResults, item);
    }
  }
  return config;
}

/**
 * Gives the Android date and time dialogs the app's colors. The plugin that comes with
 * datetimepicker extends the light theme and does not style the time dialog's window.
 */
module.exports = function withAndroidDialogTheme(config) {
  return withAndroidStyles(withAndroidColors(config, addColors), addStyles);
};
