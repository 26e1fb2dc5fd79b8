import {createDefaultStyle} from '../../model/defaultStyle';
import type {Field} from '../../model/feature';
import {createTableShape} from '../../model/featureTable';
import type {ExportSource} from '../../model/protocol/export';
import {getSafeBaseName} from '../../model/safeFileName';
import type {FeatureStyle} from '../../model/style';
import {LayerDatabase} from '../database/LayerDatabase';
import {loadSqlite} from '../database/sqlite';
import type {EngineContext} from '../runtime/EngineContext';
import type {Dataset, ExportFeature, FeatureContent} from './ExportJob';

function* readDatabase(
  database: LayerDatabase,
  query: {fields: Field[]; featureIds?: ArrayLike<number>},
  styles: Record<string, FeatureStyle>,
  content: FeatureContent = 'all',
): Generator<ExportFeature> {
  const fields = content === 'geometry' ? [] : query.fields;
  const features = database.readFeatures({...query, fields, withGeometry: content !== 'values'});
  for (const {id, geometry, attributes, styleId, textObject} of features) {
    const values = fields.map(field => attributes[field.name]);
    yield {id, geometry, values, style: styleId === null ? undefined : styles[styleId], textObject};
  }
}

export async function openDataset(source: ExportSource, context: EngineContext): Promise<Dataset> {
  if (source.type === 'layer') {
    const {workspace} = context;
    const database = await workspace.getLayerDatabase(source.layerId);
    const layer = workspace.getVectorLayer(source.layerId);
    const {fields} = layer;
    const featureIds = source.selectionOnly ? workspace.getSelection(layer.id) : undefined;
    return {
      name: getSafeBaseName(layer.name),
      crs: layer.crs,
      fields,
      defaultStyle: layer.defaultStyle,
      origin: layer.source.type === 'file' ? layer.source : null,
      readFeatures: content => readDatabase(database, {fields, featureIds}, layer.styles, content),
    };
  }

  const {content} = source;
  const sqlite = await loadSqlite();
  const shape = createTableShape(content.fields);
  return {
    name: getSafeBaseName(source.name),
    crs: source.crs,
    fields: shape.fields,
    defaultStyle: createDefaultStyle(0),
    origin: null,
    *readFeatures(featureContent) {
      for (const part of content.parts) {
        const database = new LayerDatabase(sqlite, context.openFile(part), shape);
        try {
          yield* readDatabase(database, shape, content.styles, featureContent);
        } finally {
          database.close();
        }
      }
    },
  };
}
