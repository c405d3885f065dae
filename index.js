import { startApp } from './src/app/startApp';
import { createDeviceServices } from './src/platform/createDeviceServices';

startApp(createDeviceServices());
