import type { AppServices } from '../src/actions/AppServices';
import type { Startup } from '../src/app/startup';

/** Resolves when the app has opened its database. Call it before that, right after the start. */
export function waitForServices(startup: Startup): Promise<AppServices> {
  return new Promise(resolve => {
    startup.subscribe(state => {
      if (state.status === 'ready') {
        resolve(state.services);
      }
    });
  });
}
