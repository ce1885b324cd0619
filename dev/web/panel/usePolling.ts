import { useEffect, useState } from 'react';
import { SECOND } from '../../../domain/time';

/** Reads from the dev server each second. Undefined before the first answer, null after a failure. */
export function usePolling<Value>(
  readValue: (origin: string) => Promise<Value>,
): Value | null | undefined {
  const [value, setValue] = useState<Value | null>();
  useEffect(() => {
    const refreshValue = (): Promise<void> =>
      readValue(window.location.origin).then(setValue, () => setValue(null));
    void refreshValue();
    const timer = setInterval(refreshValue, SECOND);
    return () => clearInterval(timer);
  }, [readValue]);
  return value;
}
