import type {Viewport} from '../../../model/viewport';
import type {FeatureView} from '../FeatureView';

/** A feature is projected once for each band that it reaches, which long lines make too costly. */
const MAX_REPEATED_VERTEX_FRACTION = 0.3;

/** Whole rows of the viewport, in pixels. */
export interface PixelRows {
  top: number;
  height: number;
}

export interface Band extends PixelRows {
  /** The features that may reach the band, in drawing order. */
  indexes: Uint32Array;
}

export function getAllRows({height, pixelRatio}: Viewport): PixelRows {
  return {top: 0, height: Math.round(height * pixelRatio)};
}

/**
 * Splits a view into bands of about `maxPixelCount` pixels, topmost first. A band fits the
 * processor's cache, and crosses the bridge while the next one is painted. Returns a single band
 * when many vertices belong to features that reach several.
 */
export function splitIntoBands(view: FeatureView, maxPixelCount: number): Band[] {
  const {width, pixelRatio} = view.viewport;
  const wholeView = {...getAllRows(view.viewport), indexes: view.indexes};
  const bandHeight = Math.ceil(maxPixelCount / Math.round(width * pixelRatio));
  if (bandHeight >= wholeView.height) {
    return [wholeView];
  }
  const bands: Band[] = [];
  let spareVertexCount = (1 + MAX_REPEATED_VERTEX_FRACTION) * countVertices(view, view.indexes);
  for (let top = 0; top < wholeView.height; top += bandHeight) {
    const height = Math.min(bandHeight, wholeView.height - top);
    const indexes = view.findFeaturesInRows(top / pixelRatio, (top + height) / pixelRatio);
    spareVertexCount -= countVertices(view, indexes);
    if (spareVertexCount < 0) {
      return [wholeView];
    }
    bands.push({top, height, indexes});
  }
  return bands.filter(band => band.indexes.length > 0);
}

function countVertices({store}: FeatureView, indexes: Uint32Array): number {
  let vertexCount = 0;
  for (let position = 0; position < indexes.length; position++) {
    vertexCount += store.countVertices(indexes[position]);
  }
  return vertexCount;
}
