import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useRouteDay } from '../../hooks/useRouteDay';
import { CalculationFailure } from '../shell/CalculationFailure';
import { StateMessage } from '../ui/StateMessage';

/** Calls `children` with the day that the route names, or explains why there is none. */
export function RouteDay({ children }) {
  const closeScreen = useCloseScreen();
  const { value: day, hasFailed, retry } = useRouteDay();
  if (hasFailed) {
    return <CalculationFailure onRetry={retry} />;
  }
  if (day === null) {
    return (
      <StateMessage
        title="No reading for that date"
        message="Ownsky keeps the days you opened it, and looks up to a year ahead."
        actionLabel="Go back"
        onAction={closeScreen}
      />
    );
  }
  return children(day);
}
