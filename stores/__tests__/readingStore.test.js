import { SAMPLE_BIRTHS } from '../../dev/sampleBirths';
import { buildReading } from '../../engine/reading/buildReading';
import {
  launchEmptyApp,
  launchSampleApp,
  listReadingDates,
  readStoredData,
  resumeApp,
  TODAY,
} from '../../test/support/stores';

test('saves today’s reading with the first birth data', async () => {
  const app = await launchEmptyApp();

  app.profileStore.getState().saveBirthData(SAMPLE_BIRTHS.newYork);

  expect(listReadingDates(app)).toEqual([TODAY]);
});

test('saves the reading that was forecast for the date', async () => {
  const app = await launchSampleApp();
  const { natalChart } = app.profileStore.getState();
  const forecast = buildReading({ natalChart, date: '2027-01-10', zoneName: 'America/New_York' });

  await resumeApp(app, { nowUtc: '2027-01-10T23:00:00Z' });

  expect(app.readingStore.getState().queries.findReading('2027-01-10')).toMatchObject(forecast);
});

test('keeps today’s reading and its chart after a chart edit', async () => {
  const app = await launchSampleApp();
  const { readings, charts } = readStoredData(app);

  app.profileStore.getState().saveBirthData(SAMPLE_BIRTHS.cluster);

  const { queries } = app.readingStore.getState();
  expect(queries.findReading(TODAY)).toEqual(readings[0]);
  expect(queries.readChart(1)).toEqual(charts[0]);
});

test('lists the summaries from a start date, newest first', async () => {
  const { readingStore } = await launchSampleApp({ pastReadingCount: 3 });

  const summaries = readingStore.getState().queries.listSummaries('2027-01-08');

  expect(summaries.map(({ date }) => date)).toEqual([TODAY, '2027-01-08']);
});

test('summarizes the planets of the top three drivers', async () => {
  const { queries } = (await launchSampleApp()).readingStore.getState();
  const drivers = queries.findReading(TODAY).hits.slice(0, 3);

  const [{ driverBodies }] = queries.listSummaries(TODAY);

  expect(driverBodies).toEqual(drivers.map(({ transitBody }) => transitBody));
});

describe('after a calculation error', () => {
  let app;

  beforeEach(async () => {
    app = await launchEmptyApp();
    app.services.buildReading.mockImplementationOnce(() => {
      throw new Error('Injected calculation error');
    });
    app.profileStore.getState().saveBirthData(SAMPLE_BIRTHS.newYork);
  });

  test('reports the failure and saves no reading', () => {
    expect(app.readingStore.getState().hasSaveFailed).toBe(true);
    expect(listReadingDates(app)).toEqual([]);
  });

  test('saves the reading on a retry', () => {
    app.readingStore.getState().saveTodayReading();

    expect(app.readingStore.getState().hasSaveFailed).toBe(false);
    expect(listReadingDates(app)).toEqual([TODAY]);
  });
});
