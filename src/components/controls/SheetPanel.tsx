import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {theme} from '../../theme';
import {Backdrop} from './Backdrop';
import {OnSurfaceContext} from './Card';
import {ErrorBoundary} from './ErrorBoundary';
import {Footer} from './Footer';
import {IconTile, type IconComponent} from './Icon';
import {IconButton} from './IconButton';
import {useOverlayProgress} from './Overlay';
import {ScrollArea} from './ScrollArea';
import {Text} from './Text';
import {useFontScale, useIsNarrow, useIsWide} from './useIsTablet';
import {useBottomInset, useIsCramped} from './useKeyboardVisible';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 900;

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Buttons before the close button. */
  actions?: ReactNode;
  /** Called by the close button, the backdrop, a swipe down and Back. */
  onClose(): void;
  /**
   * When false there is no backdrop and the screen behind stays usable: the sheet takes half the
   * height at most, or the left edge of a wide screen.
   */
  modal?: boolean;
  /** By default the children scroll in a padded column. When false they lay themselves out. */
  scroll?: boolean;
  /** Takes all the height, as a virtualised list needs. */
  fullHeight?: boolean;
  /** Limits `fullHeight` for content that would not fill a tall screen. It grows with the text. */
  maxHeight?: number;
  /** Stays above the scrolling content: tabs or a search field. */
  top?: ReactNode;
  /** A row of buttons that stays at the bottom. Give the main one `grow`. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetPanel({
  title,
  subtitle,
  icon,
  actions,
  onClose,
  modal = true,
  scroll = true,
  fullHeight,
  maxHeight,
  top,
  footer,
  children,
}: SheetPanelProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isCramped = useIsCramped();
  const isSideSheet = useIsWide() && !modal;
  const isNarrow = useIsNarrow();
  const fontScale = useFontScale();
  const windowHeight = useWindowDimensions().height;
  const progress = useOverlayProgress();
  const panelHeight = useSharedValue(windowHeight);
  const dragOffset = useSharedValue(0);

  const bodyStyle = fullHeight || isSideSheet ? styles.fill : styles.shrink;
  const requestClose = () => onClose();
  const drag = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => {
      dragOffset.value = Math.max(0, event.translationY);
    },
    onDeactivate: event => {
      dragOffset.value = withTiming(0);
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(requestClose);
      }
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - progress.value) * panelHeight.value + dragOffset.value}],
  }));

  return (
    <View
      style={[
        styles.container,
        {
          paddingTop: insets.top + (isSideSheet ? 0 : theme.spacing.md),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {modal && <Backdrop progress={progress} onPress={onClose} />}
      <Animated.View
        role="dialog"
        aria-label={title}
        onLayout={event => panelHeight.set(event.nativeEvent.layout.height)}
        style={[
          styles.panel,
          {paddingBottom: bottomInset},
          fullHeight && [styles.fill, {maxHeight: maxHeight && maxHeight * fontScale}],
          isSideSheet ? styles.sideSheet : !modal && {maxHeight: Math.max(windowHeight / 2, 260)},
          slideStyle,
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={[styles.header, isCramped && styles.hidden]}>
              {icon && !isNarrow && <IconTile icon={icon} />}
              <View style={styles.fill}>
                <Text role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" color="textTertiary" numberOfLines={2}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              {actions}
              <IconButton icon={X} label={t('close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <OnSurfaceContext value>
          <ErrorBoundary>
            {top ? <View style={styles.top}>{top}</View> : null}
            {scroll ? (
              <ScrollArea
                isAboveFooter={Boolean(footer)}
                style={bodyStyle}
                contentStyle={[styles.content, Boolean(footer) && styles.aboveFooter]}
              >
                {children}
              </ScrollArea>
            ) : (
              <View style={bodyStyle}>{children}</View>
            )}
            <Footer>{footer}</Footer>
          </ErrorBoundary>
        </OnSurfaceContext>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none'},
  panel: {
    width: '100%',
    maxWidth: theme.sizes.maxContentWidth,
    flexShrink: 1,
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.border,
    borderTopLeftRadius: theme.radii.sheet,
    borderTopRightRadius: theme.radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  sideSheet: {
    flex: 1,
    alignSelf: 'flex-start',
    maxWidth: theme.sizes.sideSheetWidth,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  fill: {flex: 1},
  hidden: {display: 'none'},
  shrink: {flexGrow: 0, flexShrink: 1},
  handle: {
    width: 38,
    height: 4,
    alignSelf: 'center',
    marginTop: theme.spacing.sm,
    backgroundColor: theme.colors.borderStrong,
    borderRadius: theme.radii.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.sm,
    paddingBottom: theme.spacing.md,
  },
  top: {
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.md,
  },
  content: {gap: 14, paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.lg},
  aboveFooter: {paddingBottom: theme.spacing.sm},
});
