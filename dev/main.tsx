import './preview/preview.css';

import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';

import appConfig from '../app.json';
import { startApp } from '../src/app/startApp';
import { MS_PER_SECOND } from '../src/domain/dates/time';
import { createCoachClient } from '../src/services/createCoachClient';
import { ControlPanel } from './preview/ControlPanel';
import { createBrowserSystemUi } from './preview/createBrowserSystemUi';
import { getElement } from './preview/getElement';
import { PhoneShell } from './preview/PhoneShell';
import { createPreviewSetup } from './preview/previewSetup';
import { seedScenario } from './scenarios/runScenario';
import { waitForServices } from './waitForServices';

async function startPreview(): Promise<void> {
  const { scenario, fakes } = await createPreviewSetup(new URLSearchParams(location.search));
  // Vite forwards /coach to the coach server.
  const startup = startApp({
    ...fakes,
    coachClient: createCoachClient(location.origin),
    systemUi: createBrowserSystemUi(),
  });
  if (!scenario.isFirstLaunch) {
    await seedScenario(scenario, await waitForServices(startup), fakes);
  }
  setInterval(() => fakes.clock.setNowMs(fakes.clock.getNowMs() + MS_PER_SECOND), MS_PER_SECOND);

  AppRegistry.setWrapperComponentProvider(() => PhoneShell);
  // @ts-expect-error react-native-web takes a DOM element where React Native takes a numeric tag.
  AppRegistry.runApplication(appConfig.name, { rootTag: getElement('phone'), initialProps: {} });
  createRoot(getElement('panel')).render(<ControlPanel fakes={fakes} />);
}

startPreview().catch((error: unknown) => {
  getElement('phone').textContent = String(error);
  throw error;
});
