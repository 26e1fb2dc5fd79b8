import {useNavigation} from '@react-navigation/native';
import {useCallback, useContext, useLayoutEffect, type ReactNode} from 'react';
import {BackButtonContext, DeferredMount, ErrorBoundary, OverlayHost} from '../components/controls';

/** Gives each route its own sheets, its own Back handlers and an error boundary. */
export function RouteFrame({children}: {children: ReactNode}) {
  const navigation = useNavigation();
  const subscribeToBack = useContext(BackButtonContext);
  const subscribeWhileFocused = useCallback(
    (handler: () => boolean) => subscribeToBack(() => navigation.isFocused() && handler()),
    [navigation, subscribeToBack],
  );

  // A layout effect subscribes before the screen's own handlers, which therefore take priority.
  useLayoutEffect(
    () =>
      subscribeWhileFocused(() => {
        const canGoBack = navigation.canGoBack();
        if (canGoBack) {
          navigation.goBack();
        }
        return canGoBack;
      }),
    [navigation, subscribeWhileFocused],
  );

  return (
    <BackButtonContext value={subscribeWhileFocused}>
      <ErrorBoundary onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
        <OverlayHost>
          <DeferredMount>{children}</DeferredMount>
        </OverlayHost>
      </ErrorBoundary>
    </BackButtonContext>
  );
}
