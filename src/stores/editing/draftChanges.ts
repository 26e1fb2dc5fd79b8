import {parseAttribute} from '../../model/attributes/parseAttribute';
import {insertFeatures, updateFeatures} from '../../model/changes/buildChanges';
import type {Change} from '../../model/changes/change';
import {convertPosition} from '../../model/editing/convertPosition';
import {
  buildSketchGeometry,
  listChangedColumns,
  type AttributeDraft,
  type AttributeTexts,
  type CutDraft,
  type Draft,
  type DrawDraft,
} from '../../model/editing/tool';
import {applyVertexEdits} from '../../model/editing/vertexEdits';
import {AppError} from '../../model/errors/AppError';
import type {Feature, Field} from '../../model/feature';
import type {Geometry} from '../../model/geometry';
import type {VectorLayer} from '../../model/layer';
import {mapPositions} from '../../model/projections/transform';

function parseTexts(fields: Field[], texts: AttributeTexts): Feature['attributes'] {
  return Object.fromEntries(
    fields.map(field => {
      const {value, problem} = parseAttribute(field, texts[field.column] ?? '');
      if (problem) {
        throw new AppError(
          'invalidAttribute',
          `invalid value: field=${field.name}, problem=${problem}`,
          {
            fieldName: field.name,
          },
        );
      }
      return [field.name, value];
    }),
  );
}

/** Returns the shape that a draft would store or cut with, or null while it has none. */
export function getDraftGeometry(draft: Draft): Geometry | null {
  if (draft.type === 'vertices') {
    return applyVertexEdits(draft.original, draft.edits);
  }
  return 'vertices' in draft ? buildSketchGeometry(draft) : null;
}

/** The layer may have been given another CRS since the draft was started. */
export function getLayerGeometry(draft: DrawDraft | CutDraft, layer: VectorLayer): Geometry {
  const geometry = getDraftGeometry(draft);
  if (!geometry) {
    throw new AppError('invalidShape', `draft has too few vertices: type=${draft.type}`);
  }
  return mapPositions(geometry, position => convertPosition(position, draft.crs, layer.crs));
}

export function buildDrawChanges(draft: DrawDraft, layer: VectorLayer): Change[] {
  const attributes = parseTexts(layer.fields, draft.texts);
  return insertFeatures(layer, [{geometry: getLayerGeometry(draft, layer), attributes}]);
}

/** Fields that were not typed in keep their stored values to the last digit. */
export function buildAttributeChanges(draft: AttributeDraft, layer: VectorLayer): Change[] {
  const columns = listChangedColumns(draft);
  const fields = layer.fields.filter(field => columns.includes(field.column));
  return updateFeatures(layer, [
    {id: draft.featureId, attributes: parseTexts(fields, draft.texts)},
  ]);
}
