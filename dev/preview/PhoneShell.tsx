import type { ReactNode } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { alertStore } from './createBrowserSystemUi';
import { getElement } from './getElement';

const HOME_BUTTON_PHONE_HEIGHT = 667;
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const FACE_ID_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

function SystemAlert() {
  const alert = useStore(alertStore);
  if (!alert) {
    return null;
  }
  return (
    <div className="alert-backdrop">
      <div className="alert" role="alertdialog" aria-label={alert.title}>
        <h2>{alert.title}</h2>
        <p>{alert.message}</p>
        <footer>
          <button onClick={() => alert.onAnswer(false)}>
            {alert.confirmLabel ? 'Cancel' : 'OK'}
          </button>
          {alert.confirmLabel && (
            <button onClick={() => alert.onAnswer(true)}>{alert.confirmLabel}</button>
          )}
        </footer>
      </div>
    </div>
  );
}

/** Gives the app the safe area and the system alert of an iPhone of the same size. */
export function PhoneShell({ children }: { children: ReactNode }) {
  const { clientWidth: width, clientHeight: height } = getElement('phone');
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext
        value={height > HOME_BUTTON_PHONE_HEIGHT ? FACE_ID_INSETS : HOME_BUTTON_INSETS}
      >
        {children}
        <SystemAlert />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
