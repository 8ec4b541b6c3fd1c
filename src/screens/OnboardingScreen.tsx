import type { ReactElement } from 'react';

import { BoatStep } from '../features/onboarding/BoatStep';
import { LaunchStep } from '../features/onboarding/LaunchStep';
import { useAccountStore } from '../store/accountStore';
import { useSessionStore } from '../store/sessionStore';

export function OnboardingScreen(): ReactElement {
  const firstStep = useSessionStore((state) => state.onboardingStep);
  const hasFavorite = useAccountStore((state) => state.favorites.length > 0);
  return firstStep === 'launch' && !hasFavorite ? <LaunchStep /> : <BoatStep />;
}
