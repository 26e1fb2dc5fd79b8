import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {DeferredMount, ErrorBoundary} from '../controls';

interface RetainedViewProps {
  visible: boolean;
  style?: StyleProp<ViewStyle>;
  /** Offered when the children fail to render, since their own Back button is then gone. */
  onBack?(): void;
  children: ReactNode;
}

/** Mounts its children when first visible, and keeps them and their state while hidden. */
export function RetainedView({visible, style, onBack, children}: RetainedViewProps) {
  const [hasBeenVisible, setHasBeenVisible] = useState(visible);
  if (visible && !hasBeenVisible) {
    setHasBeenVisible(true);
  }
  if (!hasBeenVisible) {
    return null;
  }
  return (
    <View style={[style, !visible && styles.hidden]}>
      <ErrorBoundary onBack={onBack}>
        <DeferredMount>{children}</DeferredMount>
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({hidden: {display: 'none'}});
