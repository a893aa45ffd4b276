import { useState } from 'react';
import { useDay } from '../../hooks/useDay';
import { useSteppedDate } from '../../hooks/useSteppedDate';
import { useNatalChart, useReadingStore, useReminderStore } from '../../hooks/useStores';
import { RetryBanner } from '../ui/Banner';
import { CalculationFailure } from '../ui/StateMessage';
import { ChartVersionBanner } from './ChartVersionBanner';
import { DateStepper } from './DateStepper';
import { ReadingView } from './ReadingView';
import { ReminderOffer } from './ReminderOffer';

export function TodayView({ today }) {
  const [date, setDate] = useSteppedDate(today);
  const [usesCurrentChart, setUsesCurrentChart] = useState(false);
  const [isOfferAccepted, setIsOfferAccepted] = useState(false);
  const { chartVersion } = useNatalChart();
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
  const hasEarlierChart = usesCurrentChart || day.natalChart.chartVersion !== chartVersion;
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
        <ChartVersionBanner usesCurrentChart={usesCurrentChart} onChange={setUsesCurrentChart} />
      )}
      <ReadingView day={day}>
        {isOfferShown && (
          <ReminderOffer isAccepted={isOfferAccepted} onAccept={() => setIsOfferAccepted(true)} />
        )}
      </ReadingView>
    </>
  );
}
