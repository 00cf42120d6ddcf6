import { createContext, useContext } from 'react';

/** Returns a provider and a hook that throws when it is used outside that provider. */
export function createRequiredContext<Value>(contextName: string) {
  const Context = createContext<Value | null>(null);
  function useRequiredValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`No provider is mounted for context ${contextName}`);
    return value;
  }
  return [Context.Provider, useRequiredValue] as const;
}
