import { createContext, useContext, type Provider } from 'react';

/** A context with no default: its hook throws when no provider is above it. */
export function createRequiredContext<T>(
  name: string,
): [Provider<T | null>, () => T] {
  const context = createContext<T | null>(null);
  context.displayName = name;

  function useRequired(): T {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`${name} was read outside its provider`);
    }
    return value;
  }

  return [context.Provider, useRequired];
}
