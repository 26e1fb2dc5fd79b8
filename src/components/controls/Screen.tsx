import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {theme} from '../../theme';
import {Footer} from './Footer';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {ScrollArea} from './ScrollArea';
import {useBottomInset} from './useKeyboardVisible';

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
  return (
    <View style={styles.fill}>
      {top}
      {scroll ? (
        <ScrollArea
          isAboveFooter={Boolean(footer)}
          style={styles.fill}
          contentStyle={[
            styles.column,
            styles.content,
            {paddingBottom: theme.spacing.lg + bottomInset},
          ]}
        >
          {children}
        </ScrollArea>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      <Footer style={styles.column}>{footer}</Footer>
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
  column: {width: '100%', maxWidth: theme.sizes.maxContentWidth, alignSelf: 'center'},
  content: {flexGrow: 1, padding: theme.spacing.lg, gap: theme.spacing.lg},
});
