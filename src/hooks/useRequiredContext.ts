import { useContext, type Context } from 'react';

export function useRequiredContext<T>(context: Context<T>, contextName: string): NonNullable<T> {
  const value = useContext(context);
  if (value === null || value === undefined) throw new Error(`${contextName} has no provider`);
  return value;
}
