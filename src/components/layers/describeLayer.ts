import {getLanguage, i18n} from '../../i18n';
import type {Layer, VectorLayer} from '../../model/layer';
import {getShortCrsName} from '../../model/projections/displayName';

const t = i18n.getFixedT(null, 'shell');

/** Returns `SHP`, `WMS`, `Ranges` and so on. */
export function describeLayerType(layer: Layer): string {
  switch (layer.kind) {
    case 'vector':
      return layer.source.type === 'file'
        ? layer.source.format
        : t(`layers.origins.${layer.source.origin}`);
    case 'raster':
    case 'grid':
      return layer.source.format;
    case 'thematic':
      return t(`layers.themes.${layer.theme.type}`);
    default:
      return t(`layers.services.${layer.kind}`);
  }
}

export function describeFeatureCount({geometryKinds, featureCount}: VectorLayer): string {
  return t(`layers.${geometryKinds.length === 1 ? geometryKinds[0] : 'feature'}`, {
    count: featureCount,
  });
}

/** Returns the line under a layer's name, such as `TAB · UTM 37N · 18,406 polygons`. */
export function describeLayer(layer: Layer): string {
  const parts = [describeLayerType(layer)];
  if (layer.kind !== 'thematic') {
    parts.push(getShortCrsName(layer.crs, getLanguage()));
  } else if (layer.theme.type === 'ranges') {
    parts.push(t('layers.class', {count: layer.theme.colors.length}));
  }
  if (layer.kind === 'vector') {
    // A no-break space keeps the count on one line with its noun.
    parts.push(describeFeatureCount(layer).replace(' ', '\u00a0'));
  }
  return parts.join(' · ');
}
