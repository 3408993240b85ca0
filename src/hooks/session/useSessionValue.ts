import { useLocalValue } from '@/hooks/store/useLocalValue';

interface StoredValue<Value> {
  sessionId: string;
  value: Value;
}

/**
 * Returns a piece of the session player's state that survives a restart. Each `name` holds the
 * value of one session at a time, so finished sessions leave nothing to clean up.
 */
export function useSessionValue<Value>(
  sessionId: string,
  name: string,
): [Value | null, (value: Value | null) => void] {
  const [stored, setStored] = useLocalValue<StoredValue<Value>>(`session/${name}`);
  return [
    stored?.sessionId === sessionId ? stored.value : null,
    (value) => setStored(value === null ? null : { sessionId, value }),
  ];
}
