import {readFileSync} from 'node:fs';
import path from 'node:path';
import {getVectorLayer} from '../../src/model/layer';
import {listCrsCodes, type ServiceType} from '../../src/model/online/capabilities';
import {WGS84} from '../../src/model/projections/crs';
import {readCapabilities, savePages, type ReplyFile} from '../../src/model/protocol/online';
import {resolveCrsDeclarations} from '../../src/model/protocol/projections';
import {createTemporaryDirectory} from '../../src/storage/temporaryDirectory';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';
import type {HeadlessApp} from '../headless';
import {checkVectorLayers, type ExpectedVector} from './checkVector';
import type {DatasetChecker, ExpectedDataset} from './conformanceCase';
import {getComparisonRules} from './vectorComparison';

interface ExpectedCapabilities extends ExpectedDataset {
  service: string;
  version: string;
  layers: {name: string; title: string; crs: string[]}[];
}

async function saveAsReply({services: {files}}: HeadlessApp, filePath: string): Promise<ReplyFile> {
  const replyPath = `${await createTemporaryDirectory(files)}/reply`;
  await files.writeBase64(replyPath, readFileSync(filePath, 'base64'));
  return {path: replyPath, host: path.basename(filePath)};
}

export const checkOgcCapabilities: DatasetChecker<ExpectedCapabilities> = async (
  directory,
  expected,
  app,
  mismatches,
) => {
  const file = await saveAsReply(app, path.join(directory, expected.entry));
  const type = expected.service.toLowerCase() as ServiceType;
  const {version, layers} = await app.context.engine.call(readCapabilities, {...file, type});
  const namedLayers = layers.filter(layer => layer.name !== null);
  mismatches.checkEqual('version', version, expected.version);
  mismatches.checkEqual('layer count', namedLayers.length, expected.layers.length);
  namedLayers.slice(0, expected.layers.length).forEach((layer, index) => {
    const {name, title, crs} = expected.layers[index];
    mismatches.checkEqual(`layers[${index}] name`, layer.name, name);
    mismatches.checkEqual(`${name} title`, layer.title, title);
    mismatches.checkEqual(
      `${name} crs`,
      String(listCrsCodes(layers, layer).sort()),
      String([...crs].sort()),
    );
  });
};

/** The layer CRS comes from the capabilities, which these cases lack, so the expected one stands in. */
export const checkOgcFeatures: DatasetChecker<ExpectedVector> = async (
  directory,
  expected,
  app,
  mismatches,
) => {
  const {context} = app;
  const pages = [await saveAsReply(app, path.join(directory, expected.entry))];
  const declarations = [{type: 'text', text: `EPSG:${expected.crs.epsg}`} as const];
  const crs = (await context.engine.call(resolveCrsDeclarations, {declarations}))[0] ?? WGS84;
  const decoding = {
    type: 'wfs',
    crs,
    swapAxes: false,
    expectsRegistryOrder: true,
    bounds: null,
  } as const;
  const {layerId} = await context.getState(workspaceStore).addDerivedLayer({
    name: expected.layers[0].name,
    crs,
    origin: 'query',
    build: outputDirectory =>
      context.engine.call(savePages, {pages, decoding, directory: outputDirectory}),
  });
  const layer = getVectorLayer(context.getState(workspaceStore).layers, layerId);
  await checkVectorLayers(
    app,
    [layer],
    expected,
    getComparisonRules('ogc', path.basename(directory)),
    mismatches,
  );
};
