import { AppRegistry } from 'react-native';

import appConfig from '../../app.json';
import type { DeviceServices } from '../services/DeviceServices';
import { App } from './App';
import { createStartup, type Startup } from './startup';

/** Starts the work that needs no screen, and registers the root component for when one is shown. */
export function startApp(deviceServices: DeviceServices): Startup {
  const startup = createStartup(deviceServices);
  AppRegistry.registerComponent(appConfig.name, () => () => <App startup={startup} />);
  return startup;
}
