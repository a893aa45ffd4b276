import { useState } from 'react';
import { useDay } from '../../hooks/useDay';
import { useSteppedDate } from '../../hooks/useSteppedDate';
import { useNatalChart, useReadingStore, useReminderStore } from '../../hooks/useStores';
import { CalculationFailure } from '../shell/CalculationFailure';
import { RetryBanner } from '../ui/Banner';
import { ChartVersionBanner } from './ChartVersionBanner';
import { DateStepper } from './DateStepper';
import { ReadingView } from './ReadingView';
import { ReminderOffer } from './ReminderOffer';

export function TodayView({ today }) {
  const [date, setDate] = useSteppedDate(today);
  // The choice belongs to one chart, so another edit or a restore ends it.
  const [previewedChart, setPreviewedChart] = useState(null);
  const [isOfferAccepted, setIsOfferAccepted] = useState(false);
  const natalChart = useNatalChart();
  const usesCurrentChart = previewedChart === natalChart;
  const hasSaveFailed = useReadingStore((state) => state.hasSaveFailed);
  const saveTodayReading = useReadingStore((state) => state.saveTodayReading);
  const isOfferAnswered = useReminderStore((state) => state.preferences.offerAnswered);
  const { value: day, hasFailed, retry } = useDay({ date, usesCurrentChart });

  function retryReading() {
    saveTodayReading();
    retry();
  }

  if (hasFailed) {
    return (
      <>
        <DateStepper date={date} onChange={setDate} />
        <CalculationFailure onRetry={retryReading} />
      </>
    );
  }

  const isToday = date === today;
  const hasEarlierChart =
    usesCurrentChart || day.natalChart.chartVersion !== natalChart.chartVersion;
  const isOfferShown = day.isSaved && (!isOfferAnswered || isOfferAccepted);
  return (
    <>
      <DateStepper date={date} onChange={setDate} />
      {isToday && hasSaveFailed && (
        <RetryBanner
          title="Could not save today’s reading"
          message="It is not in History yet. Check that your phone has free space."
          onRetry={saveTodayReading}
        />
      )}
      {isToday && hasEarlierChart && (
        <ChartVersionBanner
          usesCurrentChart={usesCurrentChart}
          onChange={(isPreviewed) => setPreviewedChart(isPreviewed ? natalChart : null)}
        />
      )}
      <ReadingView day={day}>
        {isOfferShown && (
          <ReminderOffer isAccepted={isOfferAccepted} onAccept={() => setIsOfferAccepted(true)} />
        )}
      </ReadingView>
    </>
  );
}
