import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useContext, type ReactNode} from 'react';
import {
  BackButtonContext,
  ErrorBoundary,
  OverlayHost,
  useBackHandler,
} from '../components/controls';

/** Precedes the screen in the tree, so that the screen's own Back handlers take priority. */
function RouteBackHandler() {
  const navigation = useNavigation();
  useBackHandler(navigation.canGoBack(), () => navigation.goBack());
  return null;
}

/** Gives each route its own sheets, its own Back handlers and an error boundary. */
export function RouteFrame({children}: {children: ReactNode}) {
  const navigation = useNavigation();
  const subscribeToBack = useContext(BackButtonContext);
  return (
    <BackButtonContext value={useIsFocused() ? subscribeToBack : null}>
      <RouteBackHandler />
      <ErrorBoundary onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
        <OverlayHost>{children}</OverlayHost>
      </ErrorBoundary>
    </BackButtonContext>
  );
}
