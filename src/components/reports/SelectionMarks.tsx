import {StyleSheet, View} from 'react-native';
import {getGripPoint} from '../../model/reports/frameGeometry';
import type {Box} from '../../model/reports/report';
import {theme} from '../../theme';
import {getBoxStyle} from './boxStyle';
import type {PageCamera} from './usePageCamera';
import {listHandles, type FrameDrag} from './usePageGestures';

const HANDLE_SIZE = 12;

interface SelectionMarksProps {
  /** Both in millimeters. */
  box: Box;
  page: Box;
  drag: FrameDrag | null;
  camera: PageCamera;
}

/** The outline and handles of the selected frame, and the guides that it has snapped to. */
export function SelectionMarks({box, page, drag, camera}: SelectionMarksProps) {
  const viewBox = camera.toView(box);
  const {guideX = null, guideY = null} = drag ?? {};
  return (
    <View style={styles.layer}>
      {guideX !== null && (
        <View
          style={[styles.guide, getBoxStyle({...camera.toView({...page, x: guideX}), width: 1})]}
        />
      )}
      {guideY !== null && (
        <View
          style={[styles.guide, getBoxStyle({...camera.toView({...page, y: guideY}), height: 1})]}
        />
      )}
      <View style={[styles.outline, getBoxStyle(viewBox)]} />
      {listHandles(viewBox).map(grip => {
        const [left, top] = getGripPoint(viewBox, grip);
        return <View key={`${grip.x} ${grip.y}`} style={[styles.handle, {left, top}]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  guide: {backgroundColor: theme.colors.error},
  outline: {borderColor: theme.colors.primary, borderWidth: 1.5},
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    marginLeft: -HANDLE_SIZE / 2,
    marginTop: -HANDLE_SIZE / 2,
    backgroundColor: theme.colors.paper,
    borderColor: theme.colors.primary,
    borderRadius: theme.radii.pill,
    borderWidth: 2,
  },
});
