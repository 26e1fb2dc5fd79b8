import {decodeText} from '../../src/engine/formats/common/encoding';
import {createMemorySource, readAllBytes} from '../../src/engine/io/ByteSource';
import {parseCapabilities} from '../../src/engine/online/capabilities';
import {parseFeatureInfo} from '../../src/engine/online/featureInfo';
import {decodePages, loadReply} from '../../src/engine/online/featurePages';
import {describeRowSet, parseRowSet} from '../../src/engine/online/rows';
import {getCatalog, type AssetReader} from '../../src/engine/projections/catalog';
import {importProjections} from '../../src/engine/projections/importProjections';
import {resolveCrs} from '../../src/engine/projections/resolveCrs';
import {resolveEntry} from '../../src/engine/projections/resolveEntry';
import type {FileAccess} from '../../src/engine/runtime/EngineContext';
import {compileSign} from '../../src/engine/signs/compileSign';
import type {ServiceType} from '../../src/model/online/capabilities';
import {parseSourceDefinition} from '../../src/model/online/sourceDefinition';
import {WGS84} from '../../src/model/projections/crs';
import type {FeatureDecoding} from '../../src/model/protocol/online';
import type {StoredFile} from '../../src/model/source';
import type {Files} from './damageFiles';
import {assertFinite, assertFiniteGeometry, assertUsableCrs, readDatasets} from './readDatasets';

/** Returns the number of features, rasters, layers or other items that the files hold. */
type InputReader = (access: FileAccess, files: StoredFile[]) => number | Promise<number>;

const toReplyFile = ({name, path}: StoredFile) => ({path, host: name});

const readText = (access: FileAccess, file: StoredFile) =>
  decodeText(readAllBytes(access.openFile(file)));

function readCapabilities(access: FileAccess, file: StoredFile, type: ServiceType): number {
  const {layers} = parseCapabilities(loadReply(access, toReplyFile(file)), type);
  layers.forEach(({bounds}) => assertFinite(bounds));
  return layers.length;
}

function readFeaturePage(access: FileAccess, file: StoredFile, decoding: FeatureDecoding): number {
  const [{records}] = decodePages(access, {pages: [toReplyFile(file)], decoding});
  records.forEach(({geometry}) => assertFiniteGeometry(geometry));
  return records.length;
}

const INPUT_READERS = {
  dataset: readDatasets,

  wmsCapabilities: (access, [file]) => readCapabilities(access, file, 'wms'),

  wfsCapabilities: (access, [file]) => readCapabilities(access, file, 'wfs'),

  wfsFeatures: (access, [file]) =>
    readFeaturePage(access, file, {
      type: 'wfs',
      crs: WGS84,
      swapAxes: false,
      expectsRegistryOrder: true,
      bounds: [37, 55, 38, 56],
    }),

  featureInfo: (access, [file]) =>
    parseFeatureInfo(loadReply(access, toReplyFile(file))).records.length,

  sqlRows(access, [file]) {
    const rowSet = parseRowSet(loadReply(access, toReplyFile(file)));
    const {geometryColumn} = describeRowSet(rowSet, file.name);
    return readFeaturePage(access, file, {type: 'rows', crs: WGS84, geometryColumn});
  },

  crsText(access, [file]) {
    const crs = resolveCrs({type: 'text', text: readText(access, file)}, access);
    assertUsableCrs(crs);
    return crs ? 1 : 0;
  },

  projectionsFile(access, [file]) {
    const {entries, skippedLines} = importProjections(readText(access, file), []);
    const unexplainedLine = skippedLines.find(({error}) => error.code === 'unexpected');
    if (unexplainedLine) {
      throw new Error(unexplainedLine.error.message);
    }
    entries.forEach(entry => assertUsableCrs(resolveEntry(entry, getCatalog(access))));
    return entries.length;
  },

  sign(access, [file]) {
    const {graphic} = compileSign(access.openFile(file), 'catalog');
    const {width = 1, height = 1, anchor = [], shapes = []} = graphic ?? {};
    const pathNumbers = shapes.flatMap(({path}) => path.match(/NaN|Infinity/g) ?? []).map(Number);
    assertFinite([width, height, ...anchor, ...pathNumbers]);
    return 1;
  },

  sourceDefinition(access, [file]) {
    parseSourceDefinition('tiles', readText(access, file), file.name);
    return 1;
  },
} satisfies Record<string, InputReader>;

export type InputKind = keyof typeof INPUT_READERS;

let inputCount = 0;

/** Reads the files with the engine's own code. Returns the number of items that they hold. */
export async function readInput(
  kind: InputKind,
  contents: Files,
  assets: AssetReader,
): Promise<number> {
  // The engine caches by path, since a stored file never changes.
  const directory = `input${++inputCount}/`;
  const loadFile = (path: string) => {
    const name = path.slice(directory.length);
    return createMemorySource(name, contents[name]);
  };
  const access: FileAccess = {
    openAsset: assets.openAsset,
    openFile: ({path}) => loadFile(path),
    loadFile,
  };
  const files = Object.entries(contents).map(([name, {length: size}]) => ({
    name,
    path: directory + name,
    size,
  }));
  return INPUT_READERS[kind](access, files);
}
