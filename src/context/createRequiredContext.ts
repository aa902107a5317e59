import { createContext, useContext } from 'react';

/** Creates a context and a hook that throws when no provider is above it. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`Context has no provider: name=${name}`);
    }
    return value;
  }

  return [Context, useValue] as const;
}
