import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/**
 * Holds the date that Today's stepper shows. It returns to `today` when the Today tab or a
 * notification is pressed, and when the app goes to the background, so that the app never reopens
 * on another day's reading.
 */
export function useSteppedDate(today) {
  const { appState, notifier } = useServices();
  const navigation = useNavigation();
  const [date, setDate] = useState(today);

  useEffect(() => navigation.addListener('tabPress', () => setDate(today)), [navigation, today]);
  useEffect(() => notifier.subscribeToTaps(() => setDate(today)), [notifier, today]);
  useEffect(
    () =>
      appState.subscribe((state) => {
        if (state === 'background') {
          setDate(today);
        }
      }),
    [appState, today],
  );

  return [date, setDate];
}
