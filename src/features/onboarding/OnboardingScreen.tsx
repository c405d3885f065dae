import { useState } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { ConnectHealthStep } from './ConnectHealthStep';
import { ImportStep } from './ImportStep';
import { ProfileStep } from './ProfileStep';
import { WelcomeStep } from './WelcomeStep';

export function OnboardingScreen() {
  const { healthAccessRequested } = useSettings();
  const [step, setStep] = useState<'welcome' | 'profile' | 'connect'>('welcome');
  if (healthAccessRequested) {
    return <ImportStep />;
  }
  switch (step) {
    case 'welcome':
      return <WelcomeStep onContinue={() => setStep('profile')} />;
    case 'profile':
      return (
        <ProfileStep onBack={() => setStep('welcome')} onContinue={() => setStep('connect')} />
      );
    case 'connect':
      return <ConnectHealthStep onBack={() => setStep('profile')} />;
  }
}
