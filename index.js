import { registerRootComponent } from 'expo';
import App from './App';
import { createDeviceServices } from './services/deviceServices';

const services = createDeviceServices();

function DeviceApp() {
  return <App services={services} />;
}

registerRootComponent(DeviceApp);
