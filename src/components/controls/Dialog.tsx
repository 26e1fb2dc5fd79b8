import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {theme} from '../../theme';
import {Backdrop} from './Backdrop';
import {Overlay, useOverlayProgress} from './Overlay';
import {ScrollArea} from './ScrollArea';
import {Text} from './Text';
import {useBackHandler} from './useBackHandler';

interface DialogProps {
  title: string;
  message?: string;
  buttons: ReactNode;
  onClose(): void;
  /** False where an accidental tap would lose typed text. */
  closeOnBackdrop?: boolean;
  children?: ReactNode;
}

function DialogPanel({
  title,
  message,
  buttons,
  onClose,
  closeOnBackdrop = true,
  children,
}: DialogProps) {
  const progress = useOverlayProgress();
  const {top} = useSafeAreaInsets();
  const appearStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{scale: 0.96 + 0.04 * progress.value}],
  }));
  return (
    <View style={[styles.container, {paddingTop: top + theme.spacing.lg}]}>
      <Backdrop progress={progress} onPress={() => closeOnBackdrop && onClose()} />
      <Animated.View role="alertdialog" aria-label={title} style={[styles.panel, appearStyle]}>
        <ScrollArea style={styles.scroll} contentStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {children}
          <View style={styles.buttons}>{buttons}</View>
        </ScrollArea>
      </Animated.View>
    </View>
  );
}

/** A centred modal card that is open while it is mounted. */
export function Dialog(props: DialogProps) {
  useBackHandler(true, props.onClose);
  return (
    <Overlay modal>
      <DialogPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'center', justifyContent: 'center', padding: theme.spacing.lg},
  panel: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.borderStrong,
    borderRadius: theme.radii.sheet,
    borderWidth: 1,
  },
  scroll: {flexShrink: 1},
  content: {padding: 20, gap: theme.spacing.md},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: theme.spacing.sm,
    marginTop: theme.spacing.sm,
  },
});
