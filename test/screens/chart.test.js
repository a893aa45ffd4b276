import { screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg, { Text as SvgText } from 'react-native-svg';
import ASPECT_TEXT from '../../content/natal/aspects.json';
import HOUSE_TEXT from '../../content/natal/houses.json';
import POINT_TEXT from '../../content/natal/points.json';
import SIGN_TEXT from '../../content/natal/signs.json';
import { SAMPLE_BIRTHS } from '../../dev/sampleBirths';
import { buildReading } from '../../engine/reading/buildReading';
import { launchApp, throwInjectedError } from '../support/renderApp';
import { listButtonLabels } from '../support/screenQueries';
import { performAction, pressButton, selectOption } from '../support/userActions';

const getWheel = () => within(screen.getByRole('img', { name: /^Chart wheel/ }));
const listWheelLabels = () =>
  getWheel()
    .UNSAFE_getAllByType(SvgText)
    .map((label) => label.props.children);

/** Taps the wheel at fractions of its width and height. */
function tapWheel(xFraction, yFraction) {
  const { width, height } = getWheel().UNSAFE_getByType(Svg).props;
  const position = { x: xFraction * width, y: yFraction * height };
  return performAction(() => fireGestureHandler(getByGestureTestId('wheel-tap'), [position]));
}

describe('the Chart tab', () => {
  test('shows the Sun, Moon and rising signs', async () => {
    await launchApp({ url: '/chart' });

    expect(listButtonLabels(/^(Sun|Moon|Rising), /)).toEqual([
      'Sun, Aries',
      'Moon, Scorpio',
      'Rising, Leo',
    ]);
  });

  test('labels 12 houses, the ASC and the MC on the wheel', async () => {
    await launchApp({ url: '/chart' });

    const labels = listWheelLabels().filter((label) => !label.endsWith('°'));

    expect(labels.join(' ')).toBe('1 2 3 4 5 6 7 8 9 10 11 12 ASC MC');
  });

  test('labels only degrees on the wheel when the time is unknown', async () => {
    await launchApp({ url: '/chart', birthData: SAMPLE_BIRTHS.timeUnknown });

    expect(listWheelLabels().filter((label) => !label.endsWith('°'))).toEqual([]);
  });

  test.each([
    'Mercury in Taurus, 11°59′, 9th house',
    'Pluto in Scorpio, 17°03′, 4th house, retrograde',
  ])('lists "%s" in the table', async (name) => {
    await launchApp({ url: '/chart' });

    expect(screen.getByRole('button', { name })).toBeVisible();
  });

  test('adds the transiting planets with "With today’s sky"', async () => {
    await launchApp({ url: '/chart' });
    await selectOption('With today’s sky');

    expect(
      screen.getByRole('img', { name: /Today’s sky: Sun in Capricorn, Moon in Aquarius/ }),
    ).toBeVisible();
  });

  test.each([
    ['a tile', 'Moon, Scorpio', 'Moon in Scorpio'],
    ['a table row', /^Venus in Pisces/, 'Venus in Pisces'],
  ])('opens a point from %s', async (_, buttonName, expectedHeading) => {
    await launchApp({ url: '/chart' });
    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });

  test('opens the Ascendant from a tap at the left of the wheel', async () => {
    await launchApp({ url: '/chart' });
    await tapWheel(0.03, 0.5);

    expect(screen.getByRole('heading', { name: 'Ascendant in Leo' })).toBeVisible();
  });

  test('ignores a tap that is near no glyph', async () => {
    await launchApp({ url: '/chart' });
    await tapWheel(0.5, 0.5);

    expect(screen.getByRole('heading', { name: 'Your birth chart' })).toBeVisible();
  });
});

describe('a natal point', () => {
  test.each([
    ['what it stands for', POINT_TEXT.Mars.text],
    ['its sign', SIGN_TEXT.Mars.Aquarius],
    ['its house', HOUSE_TEXT.Mars[7]],
    ['its natal aspects', ASPECT_TEXT.Moon.Mars.tense],
    ['the transits on it now', 'Jupiter opposite your Mars'],
  ])('shows %s', async (_, expectedText) => {
    await launchApp({ url: '/point/Mars' });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('says so when no transit touches it', async () => {
    const services = await launchApp({ url: '/chart' });
    services.buildReading.mockImplementation((request) => ({ ...buildReading(request), hits: [] }));
    await pressButton('Sun, Aries');

    expect(screen.getByText('No planet is touching this point today.')).toBeVisible();
  });

  test('keeps its natal text when the transits cannot be computed', async () => {
    const services = await launchApp({ url: '/chart' });
    services.buildReading.mockImplementation(throwInjectedError);
    await pressButton('Sun, Aries');

    expect(screen.getByText("Could not compute today's sky")).toBeVisible();
    expect(screen.getByText(SIGN_TEXT.Sun.Aries)).toBeVisible();
  });
});
