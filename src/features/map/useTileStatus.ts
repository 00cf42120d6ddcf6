import { useCallback, useEffect, useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SECOND_MS } from '../../math/durations';
import { useServices } from '../../services/ServicesContext';
import type { TileMapFailure } from '../../services/tileMap';
import { isPolarLatitude } from './polarFrame';

/** Android reports no failed style load, so a timeout is the only signal. */
const STYLE_TIMEOUT_MS = 8 * SECOND_MS;

type LoadState = 'loading' | 'slow' | 'loaded' | TileMapFailure;

export type TileStatus = LoadState | 'unconfigured' | 'polar' | 'offline' | 'cached';

/** Decides between the tile map and the grid for a view at `lat`. */
export function useTileStatus(lat: number) {
  const { TileMap } = useServices();
  const isOnline = useIsOnline();
  const isPolar = isPolarLatitude(lat);
  const [load, setLoad] = useState({
    state: 'loading' as LoadState,
    attempt: 0,
    isOnline,
    isPolar,
  });

  // A new attempt remounts the tile map: when the network returns, and on leaving a pole.
  if (load.isOnline !== isOnline || load.isPolar !== isPolar) {
    const shouldRetry = load.isPolar !== isPolar || (isOnline && load.state !== 'loaded');
    setLoad({
      isOnline,
      isPolar,
      state: shouldRetry ? 'loading' : load.state,
      attempt: load.attempt + Number(shouldRetry),
    });
  }

  const reportState = useCallback(
    // A cached style can finish loading after the token was refused.
    (state: LoadState) =>
      setLoad((previous) => (previous.state === 'refused' ? previous : { ...previous, state })),
    [],
  );
  const isLoading = TileMap !== null && load.state === 'loading';
  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => reportState('slow'), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading, load.attempt, reportState]);

  let status: TileStatus = load.state;
  if (!TileMap) status = 'unconfigured';
  else if (isPolar) status = 'polar';
  else if (!isOnline) status = load.state === 'loaded' ? 'cached' : 'offline';

  return {
    status,
    attempt: load.attempt,
    /** A slow map stays mounted under the grid, so that it can still finish loading. */
    isTileMapMounted: !isPolar && load.state !== 'refused' && load.state !== 'error',
    isTileMapVisible: status === 'loaded' || status === 'cached',
    reportState,
  };
}

export type TileState = ReturnType<typeof useTileStatus>;
