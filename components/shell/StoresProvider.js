import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { StoresContext } from '../../hooks/useStores';
import { createLaunchStore } from '../../stores/launchStore';
import { LaunchFailureScreen } from './LaunchFailureScreen';

/** Launches the stores, then shows `children`, or the reason that the database did not open. */
export function StoresProvider({ children }) {
  const services = useServices();
  const [launchStore] = useState(() => createLaunchStore(services));
  const { stores, failure, launchApp, closeApp, resetDatabase } = useStore(launchStore);
  const hasLaunched = stores !== null || failure !== null;

  useEffect(() => {
    launchApp();
    return closeApp;
  }, [launchApp, closeApp]);

  useEffect(() => {
    if (hasLaunched) {
      services.splashScreen.hide();
    }
  }, [hasLaunched, services]);

  if (failure) {
    return <LaunchFailureScreen failure={failure} onRetry={launchApp} onReset={resetDatabase} />;
  }
  return stores && <StoresContext value={stores}>{children}</StoresContext>;
}
