import {AppError} from '../../model/errors/AppError';
import type {AttributeValue} from '../../model/feature';
import {
  classifyColumn,
  countThemeClasses,
  countThemeDots,
  listDistinctValues,
  summarizeColumns,
} from '../../model/protocol/thematic';
import {assertNumericField, getFieldName} from '../../model/thematic/themeFields';
import {getDotCount} from '../../model/thematicLayer';
import {getColumnValues, getVisibleFeatures} from '../render/layerData';
import {toNumber} from '../render/thematic/themeData';
import {handle, type EngineContext, type Handler} from '../runtime/EngineContext';
import {computeBreaks} from './classify';
import {collectNumbers, countClasses, findFrequentValues, summarizeNumbers} from './summarize';

/** Returns the values of the features that pass the layer's filter. */
async function readValues(
  context: EngineContext,
  layerId: string,
  column: string,
): Promise<AttributeValue[]> {
  const layer = context.workspace.getVectorLayer(layerId);
  const {store, mask} = await getVisibleFeatures(context, layer);
  const values = await getColumnValues(context, layer, store, column);
  return values.filter((_value, index) => (!mask || mask[index]) && !store.isDeleted(index));
}

async function readNumericValues(
  context: EngineContext,
  layerId: string,
  column: string,
): Promise<AttributeValue[]> {
  const layer = context.workspace.getVectorLayer(layerId);
  const values = await readValues(context, layerId, column);
  assertNumericField(layer, column);
  if (!values.some(value => Number.isFinite(toNumber(value)))) {
    const fieldName = getFieldName(layer, column);
    throw new AppError('fieldHasNoValues', `only nulls: layer=${layer.name}, field=${fieldName}`, {
      fieldName,
    });
  }
  return values;
}

export const thematicHandlers: Handler[] = [
  handle(summarizeColumns, async ({layerId, columns}, context) =>
    summarizeNumbers(
      await Promise.all(columns.map(column => readNumericValues(context, layerId, column))),
    ),
  ),

  handle(classifyColumn, async ({layerId, column, method, classCount}, context) => {
    const values = await readNumericValues(context, layerId, column);
    return computeBreaks(collectNumbers(values), method, classCount);
  }),

  handle(listDistinctValues, async ({layerId, column, limit}, context) =>
    findFrequentValues(await readValues(context, layerId, column), limit),
  ),

  handle(countThemeClasses, async ({layerId, theme}, context) =>
    countClasses(await readValues(context, layerId, theme.column), theme),
  ),

  handle(countThemeDots, async ({layerId, column, dotValue}, context) =>
    collectNumbers(await readValues(context, layerId, column)).reduce(
      (total, value) => total + getDotCount(value, dotValue),
      0,
    ),
  ),
];
