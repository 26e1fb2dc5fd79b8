import {createContext, useContext, useEffect, useEffectEvent} from 'react';

type SubscribeToBack = (handler: () => boolean) => () => void;

/** Subscribes to Android's Back button. Within a route, handlers run only while it is in front. */
export const BackButtonContext = createContext<SubscribeToBack>(() => {
  throw new Error('BackButtonContext has no provider');
});

/** Consumes Back while `enabled`. The handler that was enabled last goes first. */
export function useBackHandler(enabled: boolean, onBack: () => void): void {
  const subscribe = useContext(BackButtonContext);
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!enabled) {
      return undefined;
    }
    return subscribe(() => {
      handleBack();
      return true;
    });
  }, [enabled, subscribe]);
}
