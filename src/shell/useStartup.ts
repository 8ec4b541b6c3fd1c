import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { restoreState } from './restoreState';

interface Startup {
  status: 'loading' | 'ready' | 'failed';
  retry: () => void;
}

export function useStartup(): Startup {
  const [status, setStatus] = useState<Startup['status']>('loading');

  useEffect(() => {
    if (status !== 'loading') {
      hideSplashScreen();
      return;
    }
    restoreState().then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [status]);

  return { status, retry: () => setStatus('loading') };
}
