import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {createContext, useContext, useEffect, useMemo, useState, type ReactNode} from 'react';
import {AccessibilityInfo, Platform, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {describeError} from '../../i18n';
import {isCancellation} from '../../model/errors/AppError';
import {theme} from '../../theme';
import {Button} from './Button';
import {Icon} from './Icon';
import {Overlay, useOverlayProgress} from './Overlay';
import {Text} from './Text';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
const ICONS = {success: CircleCheck, error: CircleAlert, info: Info};

interface ToastOptions {
  message: string;
  detail?: string;
  /** `success` by default. */
  tone?: keyof typeof ICONS;
  action?: {label: string; onPress(): void};
}

interface Toasts {
  show(options: ToastOptions): void;
  /** Shows any thrown value in the user's words. A cancellation shows nothing. */
  showError(error: unknown): void;
}

const ToastsContext = createContext<Toasts | null>(null);

/** It appears under the header, so that it never covers a screen's main button. */
function Toast({
  message,
  detail,
  tone = 'success',
  action,
  onHide,
}: ToastOptions & {onHide(): void}) {
  const progress = useOverlayProgress();
  const {top} = useSafeAreaInsets();
  const appearStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{translateY: (progress.value - 1) * 16}],
  }));
  return (
    <View style={[styles.container, {paddingTop: top + theme.sizes.header + theme.spacing.sm}]}>
      <Animated.View style={[styles.frame, appearStyle]}>
        <View role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" style={styles.toast}>
          <Icon icon={ICONS[tone]} color={tone} />
          <View style={styles.texts}>
            <Text variant="label">{message}</Text>
            {detail ? (
              <Text variant="secondary" color="textSecondary" numberOfLines={5}>
                {detail}
              </Text>
            ) : null}
          </View>
          {action && (
            <Button
              compact
              variant="ghost"
              label={action.label}
              onPress={() => {
                onHide();
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </View>
  );
}

export function ToastProvider({children}: {children: ReactNode}) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    // Android announces the live region; iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
    const durationMs = toast.action || toast.detail ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const toasts = useMemo<Toasts>(
    () => ({
      show: setToast,
      showError: error => {
        if (!isCancellation(error)) {
          const {title, body} = describeError(error);
          setToast({message: title, detail: body, tone: 'error'});
        }
      },
    }),
    [],
  );

  return (
    <ToastsContext value={toasts}>
      {children}
      {toast && (
        <Overlay modal={false}>
          <Toast {...toast} onHide={() => setToast(null)} />
        </Overlay>
      )}
    </ToastsContext>
  );
}

export function useToast(): Toasts {
  const toasts = useContext(ToastsContext);
  if (!toasts) {
    throw new Error('useToast must be called inside ToastProvider');
  }
  return toasts;
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', paddingHorizontal: theme.spacing.md, pointerEvents: 'box-none'},
  frame: {width: '100%', maxWidth: 480, pointerEvents: 'box-none'},
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingLeft: 14,
    paddingRight: theme.spacing.xs,
    backgroundColor: theme.colors.pressed,
    borderColor: theme.colors.borderStrong,
    borderRadius: theme.radii.lg,
    borderWidth: 1,
    boxShadow: theme.shadows.floating,
    pointerEvents: 'box-none',
  },
  texts: {flex: 1, paddingVertical: 10, pointerEvents: 'none'},
});
