import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';

import type { SystemUi } from '../../src/services/SystemUi';

interface Alert {
  title: string;
  message: string;
  confirmLabel?: string;
}

/** The alert that SystemAlert draws over the phone. */
export const alertStore = createStore<
  (Alert & { onAnswer: (isConfirmed: boolean) => void }) | null
>(() => null);

function showAlert(alert: Alert): Promise<boolean> {
  return new Promise(resolve => {
    function handleAnswer(isConfirmed: boolean) {
      alertStore.setState(null, true);
      resolve(isConfirmed);
    }
    alertStore.setState({ ...alert, onAnswer: handleAnswer }, true);
  });
}

async function showAppSwitch(appName: string): Promise<void> {
  await showAlert({ title: 'Preview', message: `On an iPhone, this opens the ${appName} app.` });
}

export function createBrowserSystemUi(): SystemUi {
  return {
    confirmDestructiveAction: showAlert,
    openAppSettings: () => showAppSwitch('Settings'),
    openHealthApp: () => showAppSwitch('Health'),
    shareFile({ fileName, content }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content]));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
      return Promise.resolve();
    },
    setKeepAwake: noop,
  };
}
