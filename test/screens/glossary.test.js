import { screen } from '@testing-library/react-native';
import { SCREEN_TERMS } from '../../constants/screenTerms';
import GLOSSARY from '../../content/glossary.json';
import { launchApp } from '../support/renderApp';
import { listTexts } from '../support/screenQueries';
import { pressButton } from '../support/userActions';

test('a term is explained by a tap on its chip', async () => {
  await launchApp({ url: '/point/Pluto' });
  await pressButton('Retrograde');

  expect(screen.getByText(GLOSSARY.retrograde.definition)).toBeVisible();
});

test.each([
  ['/', 'applying'],
  ['/forecast', 'square'],
  ['/chart', 'house'],
  ['/sky', 'retrograde'],
  ['/transits/2027-01-09', 'orb'],
])('the header of %s explains "%s" in one tap', async (url, termKey) => {
  await launchApp({ url });
  await pressButton('Explain the terms on this screen');

  expect(screen.getByText(GLOSSARY[termKey].definition)).toBeVisible();
});

test('Settings opens a glossary that defines the terms of every screen', async () => {
  const definitions = Object.values(SCREEN_TERMS)
    .flat()
    .map((termKey) => GLOSSARY[termKey].definition);
  await launchApp({ url: '/settings' });
  await pressButton('Glossary');

  expect(listTexts()).toEqual(expect.arrayContaining(definitions));
});
