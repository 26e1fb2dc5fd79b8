import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {theme} from '../../theme';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {useBottomInset, useIsCramped} from './useKeyboardVisible';

export interface ScreenBodyProps {
  children?: ReactNode;
  /** By default the children scroll in a padded column. When false they fill the space. */
  scroll?: boolean;
  /** Stays above the scrolling content: a banner, a search field, a live map. */
  top?: ReactNode;
  /** A row of buttons that stays at the bottom. Give the main one `grow`. */
  footer?: ReactNode;
}

/** Content and footer without header or safe areas, for a section of the workspace. */
export function ScreenBody({
  children,
  scroll = true,
  top,
  footer,
  bottomInset = 0,
}: ScreenBodyProps & {bottomInset?: number}) {
  const isCramped = useIsCramped();
  return (
    <View style={styles.fill}>
      {top}
      {scroll ? (
        <ScrollView
          style={styles.fill}
          contentContainerStyle={[
            styles.column,
            styles.content,
            {paddingBottom: theme.spacing.lg + bottomInset},
          ]}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.column, styles.footer, isCramped && styles.hidden]}>{footer}</View>
      ) : null}
    </View>
  );
}

interface SafeFrameProps {
  /** Lets the children extend beneath the home bar. */
  reachesBottom?: boolean;
  children: ReactNode;
}

/** Keeps its children clear of the status bar, the home bar and display cutouts. */
export function SafeFrame({reachesBottom, children}: SafeFrameProps) {
  const {top, left, right} = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const bottom = reachesBottom ? 0 : bottomInset;
  return (
    <View
      style={[
        styles.frame,
        {paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: bottom},
      ]}
    >
      {children}
    </View>
  );
}

/** The frame of a route. Its back arrow leaves the route unless `onBack` or `leading` is set. */
export function Screen({
  children,
  scroll,
  top,
  footer,
  ...header
}: ScreenHeaderProps & ScreenBodyProps) {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const scrollsToBottom = scroll !== false && !footer;
  return (
    <SafeFrame reachesBottom={scrollsToBottom}>
      <ScreenHeader onBack={header.leading ? undefined : () => navigation.goBack()} {...header} />
      <ScreenBody
        scroll={scroll}
        top={top}
        footer={footer}
        bottomInset={scrollsToBottom ? bottomInset : 0}
      >
        {children}
      </ScreenBody>
    </SafeFrame>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, backgroundColor: theme.colors.background},
  fill: {flex: 1},
  hidden: {display: 'none'},
  column: {width: '100%', maxWidth: theme.sizes.maxContentWidth, alignSelf: 'center'},
  content: {flexGrow: 1, padding: theme.spacing.lg, gap: theme.spacing.lg},
  footer: {
    flexDirection: 'row',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
});
