import { useFocusEffect } from '@react-navigation/native';
import type { ImageSource } from 'expo-image';
import { useCallback, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { SECOND_MS } from '../../../core/time/durations';
import { buildImageSource } from '../../services/api/client';
import { refreshAccount } from '../../store/accountStore';

const FRAME_INTERVAL_MS = 30 * SECOND_MS;

type FeedStatus = 'loading' | 'live' | 'offline';

interface FeedState {
  status: FeedStatus;
  /** Makes each frame's URL distinct. Null before the first request. */
  requestedAt: number | null;
  isPending: boolean;
}

interface CameraFeed {
  status: FeedStatus;
  source: ImageSource | null;
  restart: () => void;
  handleLoad: () => void;
  handleError: () => void;
}

/** Requests frames while the screen is focused and the app is in the foreground. */
export function useCameraFeed(launchId: string): CameraFeed {
  const [{ status, requestedAt }, setState] = useState<FeedState>({
    status: 'loading',
    requestedAt: null,
    isPending: false,
  });

  const restart = useCallback(() => {
    setState({ status: 'loading', requestedAt: Date.now(), isPending: true });
  }, []);

  const requestNextFrame = useCallback(() => {
    if (AppState.currentState === 'background') return;
    const now = Date.now();
    // A request that hangs must not leave an old frame looking live.
    setState((state) => ({
      status: state.isPending ? 'offline' : state.status,
      requestedAt: now,
      isPending: true,
    }));
  }, []);

  useFocusEffect(
    useCallback(() => {
      restart();
      const timer = setInterval(requestNextFrame, FRAME_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') restart();
      });
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    }, [requestNextFrame, restart]),
  );

  const source = useMemo(() => {
    if (requestedAt === null) return null;
    return buildImageSource({ url: `/launches/${launchId}/camera`, params: { requestedAt } });
  }, [launchId, requestedAt]);

  return {
    status,
    source,
    restart,
    handleLoad: () => setState((state) => ({ ...state, status: 'live', isPending: false })),
    handleError: () => {
      setState((state) => ({ ...state, status: 'offline', isPending: false }));
      // expo-image reports no HTTP status, and the cause may be a lapse or an ended session.
      void refreshAccount();
    },
  };
}
