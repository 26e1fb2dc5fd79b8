import path from 'node:path';

import {isVectorLayer, type VectorLayer} from '../../src/model/layer';
import {getFeatures} from '../../src/model/protocol/features';
import type {HeadlessApp} from '../headless';
import type {DatasetChecker, ExpectedDataset} from './conformanceCase';
import {checkWgs84Position, importDataset} from './crsComparison';
import type {Mismatches} from './Mismatches';
import {
  compareVectorLayers,
  findActualLayer,
  getComparisonRules,
  type ActualLayer,
  type ComparisonRules,
  type ExpectedLayer,
} from './vectorComparison';

export interface ExpectedVector extends ExpectedDataset {
  layers: ExpectedLayer[];
}

const PAGE_SIZE = 500;

async function readLayer(
  app: HeadlessApp,
  layer: VectorLayer,
): Promise<ActualLayer & Pick<VectorLayer, 'crs'>> {
  const features: ActualLayer['features'] = [];
  for (let firstId = 1; firstId <= layer.lastFeatureId; firstId += PAGE_SIZE) {
    const featureIds = Array.from({length: PAGE_SIZE}, (_, index) => firstId + index);
    features.push(...(await app.context.engine.call(getFeatures, {layerId: layer.id, featureIds})));
  }
  return {name: layer.name, crs: layer.crs, fields: layer.fields, features};
}

/** Reads stored layers back through the engine and compares them, the CRS included. */
export async function checkVectorLayers(
  app: HeadlessApp,
  layers: VectorLayer[],
  expected: ExpectedVector,
  rules: ComparisonRules,
  mismatches: Mismatches,
): Promise<void> {
  const actualLayers = await Promise.all(layers.map(layer => readLayer(app, layer)));
  compareVectorLayers(actualLayers, expected.layers, rules, mismatches);
  for (const expectedLayer of expected.layers) {
    const crs = (findActualLayer(actualLayers, expectedLayer) ?? actualLayers[0])?.crs;
    for (const {index, firstVertex, firstVertexWgs84} of expectedLayer.samples) {
      if (crs && firstVertex && firstVertexWgs84) {
        checkWgs84Position(
          `${expectedLayer.name}[${index}] firstVertexWgs84`,
          {crs, position: firstVertex},
          {proj4: expected.crs.proj4, position: firstVertexWgs84},
          mismatches,
        );
      }
    }
  }
}

export const checkVector: DatasetChecker<ExpectedVector> = async (
  directory,
  expected,
  app,
  mismatches,
) => {
  const layers = (await importDataset(app, directory, expected, mismatches)).filter(isVectorLayer);
  const source = layers[0]?.source;
  const format = source?.type === 'file' ? source.format.toLowerCase() : '';
  await checkVectorLayers(
    app,
    layers,
    expected,
    getComparisonRules(format, path.basename(directory)),
    mismatches,
  );
};
