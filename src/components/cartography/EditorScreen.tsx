import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {DeferredMount, Screen, ScreenBody, useIsWide, useKeyboardVisible} from '../controls';

/** Of the window's height, in portrait. */
const MAP_HEIGHT_FRACTIONS = {small: 0.23, large: 0.45};
const SIDE_PANEL_WIDTH = 400;

interface EditorScreenProps extends Omit<ComponentProps<typeof Screen>, 'scroll' | 'top'> {
  map: ReactNode;
  mapSize?: keyof typeof MAP_HEIGHT_FRACTIONS;
  /** A new value scrolls the controls back to the top. */
  pageKey?: string;
}

/** A live map with controls: above them in portrait, beside them on a wide screen. */
export function EditorScreen({
  map,
  mapSize = 'small',
  pageKey,
  footer,
  children,
  ...header
}: EditorScreenProps) {
  const isWide = useIsWide();
  const isKeyboardVisible = useKeyboardVisible();
  const {height} = useWindowDimensions();
  const mapHeight = isKeyboardVisible ? 0 : Math.round(height * MAP_HEIGHT_FRACTIONS[mapSize]);
  return (
    <Screen {...header} scroll={false}>
      <View style={isWide ? styles.row : styles.fill}>
        <View style={[styles.map, isWide ? styles.fill : {height: mapHeight}]}>{map}</View>
        <View style={isWide ? styles.sidePanel : styles.fill}>
          <ScreenBody key={pageKey} footer={footer}>
            <DeferredMount>{children}</DeferredMount>
          </ScreenBody>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flex: 1, flexDirection: 'row-reverse'},
  map: {overflow: 'hidden'},
  sidePanel: {width: SIDE_PANEL_WIDTH, maxWidth: '60%'},
});
