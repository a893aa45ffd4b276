import { SAMPLE_BIRTHS } from '../../dev/sampleBirths';
import {
  launchEmptyApp,
  launchSampleApp,
  readStoredData,
  relaunchStores,
} from '../../test/support/stores';

test('has no profile or chart on a fresh install', async () => {
  const { profileStore } = await launchEmptyApp();

  expect(profileStore.getState()).toMatchObject({ profile: null, natalChart: null });
});

test('saves the first birth data as chart version 1, with the birth instant in UTC', async () => {
  const { profileStore } = await launchEmptyApp();

  profileStore.getState().saveBirthData(SAMPLE_BIRTHS.newYork);

  expect(profileStore.getState().profile).toMatchObject({
    ...SAMPLE_BIRTHS.newYork,
    birthUtc: '1990-04-12T18:30:00.000Z',
    chartVersion: 1,
  });
});

test.each(Object.entries(SAMPLE_BIRTHS))('reloads the %s birth unchanged', async (_, birthData) => {
  const app = await launchEmptyApp();
  app.profileStore.getState().saveBirthData(birthData);
  const { profile, natalChart } = app.profileStore.getState();

  const { profileStore } = await relaunchStores(app);

  expect(profileStore.getState()).toMatchObject({ profile, natalChart });
});

test('keeps only the chart versions that the profile or a reading refers to', async () => {
  const app = await launchSampleApp();

  app.profileStore.getState().saveBirthData(SAMPLE_BIRTHS.polar);
  app.profileStore.getState().saveBirthData(SAMPLE_BIRTHS.cluster);

  expect(readStoredData(app).charts.map(({ chartVersion }) => chartVersion)).toEqual([1, 3]);
});

test('recomputes the chart as a new version when the house system changes', async () => {
  const { profileStore } = await launchSampleApp();

  profileStore.getState().setHouseSystem('whole');

  const { chartVersion, cusps } = profileStore.getState().natalChart;
  expect(chartVersion).toBe(2);
  expect(cusps[0]).toEqual({ house: 1, longitude: 120 });
});

test('keeps the chart version when the current house system is selected', async () => {
  const { profileStore } = await launchSampleApp();

  profileStore.getState().setHouseSystem('placidus');

  expect(profileStore.getState().profile.chartVersion).toBe(1);
});

test('refuses Placidus for a polar birth', async () => {
  const app = await launchSampleApp({ birthData: SAMPLE_BIRTHS.polar });

  expect(() => app.profileStore.getState().setHouseSystem('placidus')).toThrow(RangeError);
  expect(readStoredData(app).profile.houseSystem).toBe('whole');
});
