import type {SkCanvas, SkPicture, SkRect} from '@shopify/react-native-skia';

import {getScreenTransform} from '../../../model/viewport';
import type {ScreenGeometry} from '../../../model/viewport';
import {CLIP_OUTSIDE, LINEAR_FILTER, NO_MIPMAPS} from './PaintContext';
import type {SkiaApi} from './PaintContext';
import type {ScenePicture} from './MapScene';
import type {Sheet} from './SheetPainter';

/** Far beyond any sheet, so that none is culled. */
const PICTURE_EXTENT_DP = 1e6;

/** Records the sheets, and the surroundings outside them, in dp of `picture.viewport`. */
export function recordScene(
  skia: SkiaApi,
  {viewport, sheets, surroundings}: Pick<ScenePicture, 'viewport' | 'sheets' | 'surroundings'>,
): SkPicture {
  const recorder = skia.PictureRecorder();
  const canvas = recorder.beginRecording(
    skia.XYWHRect(
      -PICTURE_EXTENT_DP,
      -PICTURE_EXTENT_DP,
      2 * PICTURE_EXTENT_DP,
      2 * PICTURE_EXTENT_DP,
    ),
  );
  canvas.save();
  for (const covered of sheets.length > 0 ? sheets.map(sheet => sheet.viewport) : [viewport]) {
    canvas.clipRect(getSheetRectangle(skia, covered, viewport), CLIP_OUTSIDE, false);
  }
  drawSheets(skia, canvas, surroundings, viewport);
  canvas.restore();
  drawSheets(skia, canvas, sheets, viewport);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

function getSheetRectangle(
  skia: SkiaApi,
  viewport: ScreenGeometry,
  target: ScreenGeometry,
): SkRect {
  const {scale, translateX, translateY} = getScreenTransform(viewport, target);
  return skia.XYWHRect(translateX, translateY, viewport.width * scale, viewport.height * scale);
}

/** Draws each sheet where its part of the map lies in `target`. */
function drawSheets(
  skia: SkiaApi,
  canvas: SkCanvas,
  sheets: Sheet[],
  target: ScreenGeometry,
): void {
  for (const {viewport, image} of sheets) {
    const {scale, translateX, translateY} = getScreenTransform(viewport, target);
    const dpPerPixel = scale / viewport.pixelRatio;
    canvas.drawImageRectOptions(
      image,
      skia.XYWHRect(0, 0, image.width(), image.height()),
      skia.XYWHRect(
        translateX,
        translateY,
        image.width() * dpPerPixel,
        image.height() * dpPerPixel,
      ),
      LINEAR_FILTER,
      NO_MIPMAPS,
      null,
    );
  }
}
