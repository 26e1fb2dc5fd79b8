import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {PYTHON_PAGE_NAME} from '../../model/scripts/protocol';
import type {WebViewHandle} from '../../services/views';
import {useAppContext, useStore} from '../../stores/context/useStore';
import {pythonStore} from '../../stores/scripts/pythonStore';
import {theme} from '../../theme';
import {useAssetUrl} from '../editor/useAssetUrl';

function PythonPage() {
  const {services} = useAppContext();
  const client = useStore(pythonStore, state => state.client);
  const url = useAssetUrl(PYTHON_PAGE_NAME);
  const setPage = useCallback((page: WebViewHandle | null) => client.setPage(page), [client]);
  return (
    <View style={styles.host} aria-hidden>
      {url && (
        <services.WebView
          ref={setPage}
          url={url}
          style={styles.page}
          onMessage={message => client.receive(message)}
          onTerminate={() => client.handlePageFailure()}
        />
      )}
    </View>
  );
}

/** Mounts the Python page while it is needed. iOS suspends a WebView of a covered screen, so it is at the root. */
export function PythonHost() {
  const isNeeded = useStore(pythonStore, state => state.holderCount > 0);
  const pageNumber = useStore(pythonStore, state => state.pageNumber);
  return isNeeded ? <PythonPage key={pageNumber} /> : null;
}

const styles = StyleSheet.create({
  host: {position: 'absolute', width: 1, height: 1, overflow: 'hidden', pointerEvents: 'none'},
  page: {width: 1, height: 1, backgroundColor: theme.colors.transparent},
});
