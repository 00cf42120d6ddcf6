import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Services } from '../../services/types';
import { createDocumentReader, type DocumentReader, STORAGE_VERSION } from './documentReader';

export type DocumentDefinition<State> = {
  key: string;
  serialize(state: State): object;
  /** Returns the state to use, given the stored document and the state in memory. */
  restore(reader: DocumentReader, current: State): State;
  /** Defaults to a shallow comparison. */
  isChanged?(state: State, previous: State): boolean;
  /** Debounces writes. Without it, every change is written immediately. */
  writeDelayMs?: number;
};

export type StorageProblem = 'readFailed' | 'writeFailed' | 'damaged' | 'newerVersion';

/**
 * Keeps `store` in one storage key. Nothing is written until the stored document has been read,
 * and a damaged or newer document is first copied to a backup key.
 */
export function persistDocument<State>(
  store: StoreApi<State>,
  definition: DocumentDefinition<State>,
  { storage, clock }: Pick<Services, 'storage' | 'clock'>,
) {
  const {
    key,
    writeDelayMs,
    isChanged = (state, previous) => !shallow(state, previous),
  } = definition;
  const statusStore = createStore<{ problem: StorageProblem | null }>(() => ({ problem: null }));
  const setProblem = (problem: StorageProblem | null) => statusStore.setState({ problem });
  let isLoading = false;
  let isLoaded = false;
  let hasUnsavedChanges = false;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  async function saveChanges() {
    clearTimeout(writeTimer);
    if (!hasUnsavedChanges) return;
    if (!isLoaded) return setProblem('readFailed');
    hasUnsavedChanges = false;
    try {
      const document = { version: STORAGE_VERSION, ...definition.serialize(store.getState()) };
      await storage.setItem(key, JSON.stringify(document));
      if (statusStore.getState().problem === 'writeFailed') setProblem(null);
    } catch {
      hasUnsavedChanges = true;
      setProblem('writeFailed');
    }
  }

  async function restoreDocument(json: string): Promise<StorageProblem | null> {
    const reader = createDocumentReader(json);
    store.setState(definition.restore(reader, store.getState()));
    if (reader.isIntact()) return null;
    await storage.setItem(`${key}.backup.${clock.getTimeMs()}`, json);
    hasUnsavedChanges = true;
    return reader.isNewerVersion() ? 'newerVersion' : 'damaged';
  }

  async function loadDocument() {
    isLoading = true;
    try {
      const json = await storage.getItem(key);
      setProblem(json === null ? null : await restoreDocument(json));
      isLoaded = true;
    } catch {
      setProblem('readFailed');
    }
    isLoading = false;
  }

  store.subscribe((state, previous) => {
    if (isLoading || !isChanged(state, previous)) return;
    hasUnsavedChanges = true;
    clearTimeout(writeTimer);
    if (writeDelayMs) writeTimer = setTimeout(saveChanges, writeDelayMs);
    else void saveChanges();
  });

  return {
    statusStore,
    dismissProblem: () => setProblem(null),
    /** Reads the document unless that has already succeeded, then writes any unsaved change. */
    async synchronize() {
      if (isLoading) return;
      if (!isLoaded) await loadDocument();
      await saveChanges();
    },
  };
}

export type PersistedDocument = ReturnType<typeof persistDocument>;
