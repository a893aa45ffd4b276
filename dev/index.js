import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import App from '../App';
import { createPreviewServices } from './previewServices';
import { installScenarios, readScenarioSettings } from './scenarioLoader';

// Detaches inactive tabs, which is the default on phones.
enableScreens();

async function startPreview() {
  const url = new URL(window.location.href);
  if (url.searchParams.has('scenario')) {
    await installScenarios(url.searchParams);
    // Without the parameters, a reload keeps the data instead of installing it again.
    window.location.replace(url.pathname);
    return;
  }
  const services = await createPreviewServices(readScenarioSettings());
  registerRootComponent(() => <App services={services} />);
}

startPreview().catch((error) => {
  document.body.textContent = error.message;
  throw error;
});
