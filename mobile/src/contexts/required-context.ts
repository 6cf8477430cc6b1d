import { createContext, use, type Context } from 'react';

/** Returns a context with no default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const RequiredContext = createContext<Value | null>(null);
  RequiredContext.displayName = name;

  function useRequiredContext(): Value {
    const value = use(RequiredContext);
    if (value === null) throw new Error(`${name} was read outside its provider.`);
    return value;
  }

  return [RequiredContext, useRequiredContext];
}
