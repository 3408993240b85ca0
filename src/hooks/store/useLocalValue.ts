import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useSignedInPlayer } from './useSignedInPlayer';

/**
 * Returns a JSON value that belongs to the signed-in player, stays on this phone and survives a
 * restart. It is null until set, and setting null removes it.
 */
export function useLocalValue<Value>(name: string): [Value | null, (value: Value | null) => void] {
  const { values } = useSignedInPlayer().store;
  const value = useStore(values.state, (rows) => (rows[name] ?? null) as Value | null);
  const setValue = useCallback(
    (nextValue: Value | null) =>
      nextValue === null ? values.removeRow(name) : values.setRow(name, nextValue),
    [values, name],
  );
  return [value, setValue];
}
