import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {getScaleLimits} from '../../model/viewport';
import type {MapProjection} from '../../model/workspace';
import type {CameraMotion} from './useCameraMotion';
import type {MapCamera} from './useMapCamera';
import {useMapGestures, type GestureOptions} from './useMapGestures';

const NO_SCALE_LIMITS = {min: 0, max: Infinity};

interface MapGestureAreaProps {
  camera: MapCamera;
  motion: CameraMotion;
  projection: MapProjection | null;
  options: GestureOptions;
}

/** Covers its parent. Memoized, since a render sends every gesture's worklets to the UI thread. */
export const MapGestureArea = memo(({camera, motion, projection, options}: MapGestureAreaProps) => {
  const scaleLimits = projection ? getScaleLimits(projection) : NO_SCALE_LIMITS;
  const gestures = useMapGestures(camera, motion, scaleLimits, options);
  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.fill} />
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({fill: {flex: 1}});
