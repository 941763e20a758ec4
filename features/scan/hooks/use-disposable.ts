import { useEffect, useState } from 'react';

/** State for an object that holds decoded pixels. It is disposed when replaced or unmounted. */
export function useDisposable<Value extends { dispose: () => void }>(): [
  Value | null,
  (value: Value | null) => void,
] {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => () => value?.dispose(), [value]);
  return [value, setValue];
}
