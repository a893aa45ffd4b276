import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { launchApp, readStoredData } from '../support/renderApp';
import { listButtonLabels, listTexts } from '../support/screenQueries';
import { performAction, pressButton } from '../support/userActions';

const TRANSITS_URL = '/transits/2027-01-09';

test('shows the context sentence of every transit', async () => {
  const services = await launchApp({ url: TRANSITS_URL });
  const { hits } = readStoredData(services).readings[0];

  expect(listTexts()).toEqual(expect.arrayContaining(hits.map((hit) => hit.contextText)));
});

test('orders the transits by descending score', async () => {
  await launchApp({ url: TRANSITS_URL });

  const scores = listTexts(/^\d\.\d\d$/).map(Number);

  expect(scores).toHaveLength(24);
  expect(scores).toEqual([...scores].sort((first, second) => second - first));
});

test('shows the orb, motion and house of a transit', async () => {
  await launchApp({ url: TRANSITS_URL });

  const chipLabels = listButtonLabels(/^Orb|^Applying|^Separating|house$/);

  expect(chipLabels.slice(0, 3)).toEqual(['Orb 0.9°', 'Applying', '5th house']);
});

test('shows a period on every row', async () => {
  await launchApp({ url: TRANSITS_URL });

  expect(listTexts(/^Eases /)).toHaveLength(24);
});

test('opens scrolled to the tapped driver', async () => {
  await launchApp();
  await pressButton(/^Jupiter opposite your Mars, Applying/);
  const heading = screen.getByRole('heading', { name: 'Jupiter opposite your Mars' });

  await performAction(() => fireEvent(heading, 'layout', { nativeEvent: { layout: { y: 700 } } }));

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    y: expect.closeTo(700, -1),
    animated: false,
  });
});
