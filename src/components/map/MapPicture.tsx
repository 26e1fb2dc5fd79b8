import {Canvas, Group, Picture} from '@shopify/react-native-skia';
import {memo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useDerivedValue, type SharedValue} from 'react-native-reanimated';
import {getScreenTransform, type Size} from '../../model/viewport';
import type {MapCamera} from './useMapCamera';
import type {ShownPicture} from './useMapScene';

interface MapPictureProps {
  camera: MapCamera;
  shown: SharedValue<ShownPicture>;
  height: number;
  uncoveredCorner?: Size | null;
  children?: ReactNode;
}

/** The painted map under the camera. Memoized, since a render sends all of it to the UI thread. */
export const MapPicture = memo(
  ({camera: {geometry}, shown, height, uncoveredCorner: corner, children}: MapPictureProps) => {
    const picture = useDerivedValue(() => shown.get().picture);
    const transform = useDerivedValue(() => {
      const {scale, translateX, translateY} = getScreenTransform(
        shown.get().geometry,
        geometry.get(),
      );
      return [{translateX}, {translateY}, {scale}];
    });
    const cornerRect = corner ? {x: 0, y: height - corner.height, ...corner} : undefined;
    return (
      <Canvas style={styles.fill} colorSpace="srgb">
        <Group clip={cornerRect} invertClip>
          <Group transform={transform}>
            <Picture picture={picture} />
          </Group>
          {children}
        </Group>
      </Canvas>
    );
  },
);

const styles = StyleSheet.create({fill: {flex: 1}});
