import { useEffectEvent, useLayoutEffect } from 'react';

import type { Subscribe } from '@/lib/emitter';

/** Subscribes in a layout effect, so that a value emitted from a child's effect is not missed. */
export function useSubscription<Value>(
  subscribe: Subscribe<Value>,
  listener: (value: Value) => void,
): void {
  const handleValue = useEffectEvent(listener);
  useLayoutEffect(() => subscribe((value) => handleValue(value)), [subscribe]);
}
