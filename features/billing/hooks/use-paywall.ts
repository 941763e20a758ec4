import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Returns a function that opens the Paywall. `onReturn` is called once the Paywall has closed. */
export function usePaywall(onReturn: () => void): () => void {
  const isFocused = useIsFocused();
  const isPaywallOpen = useRef(false);
  const handleReturn = useEffectEvent(onReturn);

  useEffect(() => {
    if (!isFocused || !isPaywallOpen.current) return;
    isPaywallOpen.current = false;
    handleReturn();
  }, [isFocused]);

  return () => {
    isPaywallOpen.current = true;
    router.navigate('/paywall');
  };
}
