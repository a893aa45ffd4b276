import { screen } from '@testing-library/react-native';
import { launchApp } from './renderApp';
import { fillField, pickValue, pressButton, selectOption } from './userActions';

export const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

/** Launches a fresh install and opens its Birth Data form. */
export async function openBirthForm() {
  const services = await launchApp({ birthData: null });
  await pressButton('Start');
  return services;
}

export async function pickBirthMoment(services, date = '1990-04-12', time = '14:30') {
  await pickValue(services, /^Birth date/, date);
  await pickValue(services, /^Birth time/, time);
}

export const searchCity = (query) => fillField('Town or city of birth', query);

export async function selectCity(name) {
  await searchCity(name);
  await pressButton(new RegExp(`^${name}`));
}

export async function enterCoordinates(latitude = '40.71', longitude = '−74.01', offset = '−240') {
  await selectOption('Enter coordinates');
  await fillField('Latitude', latitude);
  await fillField('Longitude', longitude);
  await fillField('UTC offset', offset);
}

/** Opens the form of a fresh install and enters 1990-04-12 14:30 at 40.71, −74.01, offset −240. */
export async function fillExampleBirth() {
  const services = await openBirthForm();
  await pickBirthMoment(services);
  await enterCoordinates();
  return services;
}
