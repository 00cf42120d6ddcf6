import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import type { MapCamera } from '../../services/tileMap';

function createCameraStore(initialCamera: MapCamera) {
  const store = createStore(() => ({ camera: initialCamera, requestedCamera: initialCamera }));
  const actions = {
    getCamera: () => store.getState().camera,
    /** Records a move that the user made on the visible map. */
    trackCamera: (camera: MapCamera) => store.setState({ camera }),
    /** Moves whichever map is visible. */
    requestCamera: (camera: MapCamera) =>
      store.setState({ camera, requestedCamera: { ...camera } }),
  };
  return { store, actions };
}

/** The camera that the tile map and the grid share. */
export function useMapCamera(getInitialCamera: () => MapCamera) {
  const [{ store, actions }] = useState(() => createCameraStore(getInitialCamera()));
  return { ...useStore(store), ...actions };
}

export type MapCameraState = ReturnType<typeof useMapCamera>;
