import { AndroidConfig } from 'expo/config-plugins';
import palette from '../../constants/palette.json';
import withAndroidDialogTheme from '../withAndroidDialogTheme';
import { runMod } from './runMod';

const { Colors, Styles } = AndroidConfig;

function generateResources(modName) {
  const modResults = { resources: {} };
  return runMod(withAndroidDialogTheme, { platform: 'android', modName, modResults });
}

test.each(['android:datePickerDialogTheme', 'android:timePickerDialogTheme'])(
  'sets %s in the app theme',
  async (attribute) => {
    const styles = await generateResources('styles');

    const appTheme = Styles.getStylesGroupAsObject(styles, Styles.getAppThemeGroup());

    expect(appTheme[attribute]).toBe('@style/PickerDialog');
  },
);

test('uses gold as the accent color', async () => {
  const colors = Colors.getColorsAsObject(await generateResources('colors'));

  expect(colors.accent).toBe(palette.gold);
});

test('defines every color and style that it references', async () => {
  const { style: styles } = (await generateResources('styles')).resources;
  const { color: colors } = (await generateResources('colors')).resources;

  const references = styles.flatMap((style) => style.item.map((item) => item._));
  const definitions = [
    ...styles.map((style) => `@style/${style.$.name}`),
    ...colors.map((color) => `@color/${color.$.name}`),
  ];

  expect(definitions).toEqual(expect.arrayContaining(references));
});
