import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Easing, useSharedValue, withTiming, type SharedValue} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {theme} from '../../theme';
import {createOverlayStore, type OverlayStore} from './overlayStore';

const HostContext = createContext<OverlayStore | null>(null);
const ClosingContext = createContext(false);

/** Draws the overlays of its descendants above `children`. Each route has its own host. */
export function OverlayHost({children}: {children: ReactNode}) {
  const [store] = useState(createOverlayStore);
  const entries = useStore(store, state => state.entries);
  const topModalIndex = entries.map(({modal, closing}) => modal && !closing).lastIndexOf(true);
  return (
    <HostContext value={store}>
      <View style={styles.host}>
        <View collapsable={false} aria-hidden={topModalIndex >= 0} style={styles.fill}>
          {children}
        </View>
        {entries.map(({id, content, closing}, index) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={closing || index < topModalIndex}
            style={[StyleSheet.absoluteFill, closing ? styles.inert : styles.passThrough]}
          >
            <ClosingContext value={closing}>{content}</ClosingContext>
          </View>
        ))}
      </View>
    </HostContext>
  );
}

/**
 * Renders `children` in the nearest host, so they see only the contexts above that host. After
 * unmounting they stay for the length of the exit animation.
 */
export function Overlay({modal, children}: {modal: boolean; children: ReactNode}) {
  const store = useContext(HostContext);
  if (!store) {
    throw new Error('Overlay must be rendered inside OverlayHost');
  }
  const id = useId();
  useLayoutEffect(() => {
    store.getState().showEntry({id, content: children, modal, closing: false});
  }, [store, id, children, modal]);
  useLayoutEffect(() => () => store.getState().closeEntry(id), [store, id]);
  return null;
}

/** For an overlay's content: runs from 0 to 1 as it opens, and back as it closes. */
export function useOverlayProgress(): SharedValue<number> {
  const closing = useContext(ClosingContext);
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = closing
      ? withTiming(0, {duration: theme.durations.fastMs})
      : withTiming(1, {duration: theme.durations.normalMs, easing: Easing.out(Easing.cubic)});
  }, [closing, progress]);
  return progress;
}

const styles = StyleSheet.create({
  host: {flex: 1, overflow: 'hidden'},
  fill: {flex: 1},
  passThrough: {pointerEvents: 'box-none'},
  inert: {pointerEvents: 'none'},
});
