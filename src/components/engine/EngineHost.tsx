import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {toStorageError} from '../../model/errors/storageError';
import {useAppContext} from '../../stores/context/useStore';

const RESTART_DELAY_MS = 500;
const INSTALL_RETRY_DELAY_MS = 5000;

/** Keeps the engine page loaded. iOS suspends a detached or hidden WebView, so it is 1 x 1. */
export function EngineHost() {
  const {engineClient, services} = useAppContext();
  const [attempt, setAttempt] = useState(0);
  const [pageNumber, setPageNumber] = useState(0);
  const [url, setUrl] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(
      () =>
        engineClient.getAssetUrl('index.html').then(setUrl, error => {
          engineClient.handlePageFailure(toStorageError(error));
          setTimeout(() => setAttempt(attempt + 1), INSTALL_RETRY_DELAY_MS);
        }),
      attempt === 0 ? 0 : RESTART_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [engineClient, attempt]);

  // The client outlives this component, and holds new calls until the next page is ready.
  useEffect(() => () => engineClient.handlePageFailure(), [engineClient]);

  useEffect(() => {
    engineClient.setPageReplacer(() => setPageNumber(number => number + 1));
    return () => engineClient.setPageReplacer(null);
  }, [engineClient]);

  function restartPage() {
    engineClient.handlePageFailure();
    setUrl(null);
    setAttempt(attempt + 1);
  }

  return (
    <View style={styles.host} aria-hidden>
      {url && (
        <services.WebView
          key={pageNumber}
          ref={page => engineClient.setPage(page)}
          url={url}
          style={styles.page}
          onMessage={message => engineClient.receive(message)}
          onTerminate={restartPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {position: 'absolute', width: 1, height: 1, overflow: 'hidden', pointerEvents: 'none'},
  page: {width: 1, height: 1, backgroundColor: 'transparent'},
});
