import { router } from 'expo-router';

/** Closes the screens above the tabs and selects Today. */
export function openToday() {
  if (router.canDismiss()) {
    router.dismissTo('/');
  } else {
    router.navigate('/');
  }
}

export function openDay(date) {
  router.navigate(`/day/${date}`);
}

/** The `chart` parameter tells `useRouteDay` whether the day is the saved one. */
function getDayParams({ reading, isSaved }) {
  return { date: reading.date, chart: isSaved ? 'saved' : 'current' };
}

export function openTransits(day, rank) {
  router.navigate({ pathname: '/transits/[date]', params: { ...getDayParams(day), rank } });
}

export function openShare(day) {
  router.navigate({ pathname: '/share/[date]', params: getDayParams(day) });
}

export function openNatalPoint(body) {
  router.navigate(`/point/${body}`);
}

export function openJournalEntry(date) {
  router.navigate(`/journal/${date}`);
}

export function openBirthDataEditor() {
  router.navigate('/edit-birth-data');
}
