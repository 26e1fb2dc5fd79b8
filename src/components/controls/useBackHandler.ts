import {createContext, useContext, useEffect, useEffectEvent} from 'react';

type SubscribeToBack = (handler: () => boolean) => () => void;

/** Subscribes to Android's Back button. It is null inside a route that is not in front. */
export const BackButtonContext = createContext<SubscribeToBack | null>(null);

/** Consumes Back while `enabled`. The handler that was enabled last goes first. */
export function useBackHandler(enabled: boolean, onBack: () => void): void {
  const subscribe = useContext(BackButtonContext);
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!enabled || !subscribe) {
      return undefined;
    }
    return subscribe(() => {
      handleBack();
      return true;
    });
  }, [enabled, subscribe]);
}
