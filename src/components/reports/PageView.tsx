import {Canvas, FilterMode, Group, ImageShader, MipmapMode, Rect} from '@shopify/react-native-skia';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {getPageBox, type Box, type ReportFrame} from '../../model/reports/report';
import {theme} from '../../theme';
import {Banner} from '../controls';
import {FrameArea} from './FrameArea';
import {SelectionMarks} from './SelectionMarks';
import type {FramePicture} from './useFramePicture';
import {usePageCamera} from './usePageCamera';
import {usePageGestures} from './usePageGestures';
import type {ReportEditor} from './useReportEditor';
import {useViewSize} from './useViewSize';

/** Pictures are drawn as shaders: Skia's `Image` ignores mipmaps, and small text breaks up. */
const SAMPLING = {filter: FilterMode.Linear, mipmap: MipmapMode.Linear};

/** The page as it will be printed, on which frames are selected, moved and resized. */
export function PageView({editor}: {editor: ReportEditor}) {
  const {t} = useTranslation('reports');
  const {report, selectedFrame} = editor;
  const page = getPageBox(report);
  const {size, onLayout} = useViewSize();
  const camera = usePageCamera(page, size);
  const {gestures, drag} = usePageGestures(editor, camera);
  const [pictures, setPictures] = useState<Record<string, FramePicture | null>>({});
  const storePicture = useCallback(
    (frameId: string, picture: FramePicture | null) =>
      setPictures(previous => ({...previous, [frameId]: picture})),
    [],
  );
  const getBox = (frame: ReportFrame): Box => (drag?.frameId === frame.id ? drag.box : frame);
  const problem = selectedFrame && pictures[selectedFrame.id]?.problems[0];

  /** While a frame is resized, its last picture keeps its own size and is clipped. */
  function renderPicture(frame: ReportFrame) {
    const picture = pictures[frame.id];
    if (!picture) {
      return null;
    }
    const box = getBox(frame);
    const imageBox = camera.toView({
      ...box,
      width: picture.size.width,
      height: picture.size.height,
    });
    return (
      <Group key={frame.id} clip={camera.toView(box)}>
        <Rect {...imageBox}>
          <ImageShader
            image={picture.image}
            fit="fill"
            rect={imageBox}
            tx="clamp"
            ty="clamp"
            sampling={SAMPLING}
          />
        </Rect>
      </Group>
    );
  }

  return (
    <View style={styles.desk} onLayout={onLayout}>
      <GestureDetector gesture={gestures}>
        <View aria-label={t('page')} collapsable={false} style={styles.fill}>
          <Canvas style={styles.fill} colorSpace="srgb">
            <Rect {...camera.toView(page)} color={theme.colors.paper} />
            {report.frames.map(renderPicture)}
          </Canvas>
          {report.frames.map(frame => (
            <FrameArea
              key={frame.id}
              frame={frame}
              frames={report.frames}
              box={camera.toView(getBox(frame))}
              onSelect={() => editor.select(frame.id)}
              onPicture={storePicture}
            />
          ))}
          {selectedFrame && (
            <SelectionMarks box={getBox(selectedFrame)} page={page} drag={drag} camera={camera} />
          )}
        </View>
      </GestureDetector>
      {problem && !drag ? (
        <View style={styles.problem}>
          <Banner rounded tone="warning" icon={TriangleAlert} message={problem} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  desk: {flex: 1, overflow: 'hidden', backgroundColor: theme.colors.raised},
  fill: {flex: 1},
  problem: {
    position: 'absolute',
    left: theme.spacing.sm,
    right: theme.spacing.sm,
    bottom: theme.spacing.sm,
    pointerEvents: 'none',
  },
});
