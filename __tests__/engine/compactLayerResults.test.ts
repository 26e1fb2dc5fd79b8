/** Runs the engine's handlers on one workspace with each kind of store, and compares the answers. */
import {readFileSync} from 'node:fs';
import {ENGINE_BUILD_DIRECTORY} from '../../scripts/engineBuildDirectory';
import {handlers} from '../../src/engine/handlers';
import {createMemorySource} from '../../src/engine/io/ByteSource';
import {CompactGeometryStore} from '../../src/engine/store/CompactGeometryStore';
import {GeometryStore} from '../../src/engine/store/GeometryStore';
import {provideStoreFactory} from '../../src/engine/store/loadStore';
import {deleteFeatures, insertFeatures, updateFeatures} from '../../src/model/changes/buildChanges';
import {createRandom} from '../../src/model/createRandom';
import {createDefaultLabelRule} from '../../src/model/defaultStyle';
import * as analysis from '../../src/model/protocol/analysis';
import * as editing from '../../src/model/protocol/editing';
import {exportFeatures} from '../../src/model/protocol/export';
import * as map from '../../src/model/protocol/map';
import {runSql} from '../../src/model/protocol/sql';
import {openSqlFixture} from '../sql/sqlFixture';

const GRID_SIZE = 5;
/** One 16-bit step across such a feature is about 0.15 m. */
const CELL_METERS = 10_000;
const [WEST, SOUTH] = [450_000, 6_100_000];
const random = createRandom(1);

function createRing(cell: number, radius: number, vertexCount: number): number[][] {
  const ring = Array.from({length: vertexCount}, (_, vertex) => {
    const angle = (2 * Math.PI * vertex) / vertexCount;
    const distance = radius * (0.9 + random() / 10);
    return [
      WEST + ((cell % GRID_SIZE) + distance * Math.cos(angle)) * CELL_METERS,
      SOUTH + (Math.floor(cell / GRID_SIZE) + distance * Math.sin(angle)) * CELL_METERS,
    ];
  });
  return [...ring, ring[0]];
}

const formatPath = (path: number[][]) => `(${path.map(position => position.join(' '))})`;
const CELLS = Array.from({length: GRID_SIZE ** 2}, (_, cell) => cell);
const SHELLS = CELLS.map(cell => createRing(cell, 0.45, 12));
const HOLES = CELLS.map(cell => createRing(cell, 0.1, 5));
const ROADS = CELLS.map(cell => createRing(cell, 0.7, 7).slice(0, 4));
const LARGER_RING = createRing(7, 0.48, 40);
const VERTEX = SHELLS[6][1];
const TABLES = {
  parcels: {
    fields: {number: 'int'},
    rows: CELLS.map(cell => [
      `POLYGON (${formatPath(SHELLS[cell])}, ${formatPath(HOLES[cell])})`,
      cell + 1,
    ]),
  },
  roads: {
    fields: {number: 'int'},
    rows: CELLS.map(cell => [`LINESTRING ${formatPath(ROADS[cell])}`, cell + 1]),
  },
  // Each lies on two vertices of a parcel, so it touches the parcel only at exact coordinates.
  corners: {
    fields: {number: 'int'},
    rows: CELLS.map(cell => [`MULTIPOINT ${formatPath(SHELLS[cell].slice(1, 3))}`, cell + 1]),
  },
};

async function openWorkspace() {
  const {workspace} = (await openSqlFixture(TABLES)).context;
  const projection = {crs: workspace.getLayer('parcels').crs, aspect: 1};
  const applyChanges = (changedLayers, changes) =>
    workspace.applyUpdate({
      layerIds: Object.keys(TABLES),
      addedLayerIds: [],
      changedLayers,
      mapProjection: projection,
      changedSelection: {},
      changes: changes.map(change => ({revision: 2, change})),
    });
  applyChanges([], []);
  const writtenChunks = [];
  const context = {
    workspace,
    openAsset: name => createMemorySource(name, readFileSync(`${ENGINE_BUILD_DIRECTORY}/${name}`)),
    reportProgress() {},
    sendPart() {},
    async writeFile(_path, chunks) {
      for await (const chunk of chunks) {
        writtenChunks.push(Buffer.from(chunk).toString('base64'));
      }
      return writtenChunks.length;
    },
  };
  return {
    workspace,
    writtenChunks,
    crs: projection.crs,
    call: (method, params) => handlers.find(({name}) => name === method.name).run(params, context),
    /** At 1 cm a dp, a step is 15 dp. */
    createViewport: ([centerX, centerY]) => ({
      ...{centerX, centerY, scale: 0.01, projection},
      ...{width: 400, height: 400, pixelRatio: 1},
    }),
    editParcels(buildChanges) {
      const layer = workspace.getVectorLayer('parcels');
      applyChanges([{...layer, revision: 2}], buildChanges(layer));
    },
  };
}

const selectRows = async ({call}, sql) => (await call(runSql, {sql})).firstRows;
const snapTo = ({call, crs}, [x, y]) =>
  call(editing.findSnapPoint, {position: [x + 0.01, y], scale: 0.01, crs, excluded: {}});
const ALL_FEATURES = Object.fromEntries(
  Object.keys(TABLES).map(layerId => [layerId, CELLS.map(cell => cell + 1)]),
);

const REQUESTS = {
  'snapping to a vertex': engine => snapTo(engine, ROADS[6][1]),
  'snapping to an edge': engine =>
    snapTo(
      engine,
      VERTEX.map((value, axis) => (value + SHELLS[6][2][axis]) / 2),
    ),
  'the nearest vertex': ({call}) =>
    call(editing.findNearestVertex, {layerId: 'parcels', featureIds: [6, 7, 8], position: VERTEX}),
  'a tap on a vertex': ({call}) =>
    call(editing.identifyFeatures, {position: VERTEX, scale: 0.0001, layerId: null}),
  'selection by a polygon of 1 mm': ({call}) =>
    call(editing.findFeaturesInPolygon, {
      vertices: [
        [VERTEX[0] - 0.001, VERTEX[1] - 0.001],
        [VERTEX[0] + 0.001, VERTEX[1] - 0.001],
        [VERTEX[0], VERTEX[1] + 0.001],
      ],
      scale: 0.01,
      layerId: null,
    }),
  'the outlines for editing': ({call}) => call(editing.getOutlines, {features: ALL_FEATURES}),
  'the vertex list': ({call}) =>
    call(editing.listVertices, {layerId: 'parcels', featureId: 7, limit: 100}),
  'a split': ({call}) =>
    call(editing.buildReshapeChanges, {
      layerId: 'parcels',
      reshape: {
        type: 'split',
        featureIds: [7],
        cutter: {type: 'LineString', coordinates: [ROADS[6][0], ROADS[6][3]]},
      },
    }),
  'the outlines after edits': async engine => {
    await engine.workspace.getGeometryStore('parcels');
    const geometry = {type: 'Polygon', coordinates: [LARGER_RING]};
    engine.editParcels(layer => [
      ...updateFeatures(layer, [{id: 8, geometry}]),
      ...deleteFeatures(layer, [9]),
      ...insertFeatures(layer, [{geometry}]),
    ]);
    return engine.call(editing.getOutlines, {features: {parcels: [7, 8, 9, 10, 26]}});
  },
  'a close view': ({call, createViewport}) =>
    call(map.renderVectorLayer, {
      layer: {layerId: 'parcels', overrides: {}},
      viewport: createViewport(VERTEX),
      medium: 'screen',
    }),
  'a label in a close view': async ({call, createViewport}) => {
    const frame = await call(map.renderLabels, {
      layers: [
        {layerId: 'corners', overrides: {labelRule: createDefaultLabelRule('number', 'center')}},
        {layerId: 'roads', overrides: {labelRule: createDefaultLabelRule('number', 'along')}},
      ],
      viewport: createViewport(VERTEX),
      retainedKeys: [],
    });
    return frame.displayList.items;
  },
  'a spatial join on touching vertices': engine =>
    selectRows(
      engine,
      'SELECT p.number, c.number FROM corners c, parcels p WHERE ST_Touches(c.obj, p.obj)',
    ),
  'the functions of a spatial join': engine =>
    selectRows(
      engine,
      `SELECT ST_Area(p.obj), ST_AsText(ST_Intersection(p.obj, r.obj))
       FROM roads r, parcels p WHERE ST_Intersects(p.obj, r.obj)`,
    ),
  'an UPDATE of the geometry that it searches': ({call}) =>
    call(runSql, {
      sql: `UPDATE parcels SET obj = ST_Buffer(obj, 5)
            WHERE ST_Touches(obj, ST_GeomFromText('POINT (${VERTEX.join(' ')})', 32637))`,
    }),
  'the preview of an analysis': ({call}) =>
    call(analysis.previewAnalysis, {
      operation: {type: 'query', relation: 'intersects', distanceMeters: 0},
      input: {layerId: 'parcels', selectedOnly: false},
      other: {layerId: 'corners', selectedOnly: false},
    }),
  'an overlay': async ({call, writtenChunks}) => {
    await call(analysis.runAnalysis, {
      operation: {
        type: 'overlay',
        method: 'clip',
        proportionalFields: [],
        otherProportionalFields: [],
      },
      input: {layerId: 'roads', selectedOnly: false},
      other: {layerId: 'parcels', selectedOnly: false},
      directory: 'result',
    });
    return writtenChunks;
  },
  'an export': async ({call, crs, writtenChunks}) => {
    const source = {type: 'layer', layerId: 'parcels', selectionOnly: false};
    await call(exportFeatures, {source, format: 'GeoJSON', crs, csvDialect: 'comma', path: 'file'});
    return writtenChunks;
  },
};

beforeEach(() => provideStoreFactory(() => new GeometryStore()));

describe.each([true, false])('with keepsSteps=%s', keepsSteps => {
  test.each(Object.keys(REQUESTS))('%s equals that of the ordinary store', async name => {
    const expected = await REQUESTS[name](await openWorkspace());
    provideStoreFactory(() => new CompactGeometryStore(keepsSteps));

    const actual = await REQUESTS[name](await openWorkspace());

    expect(Object.keys(expected)).not.toHaveLength(0);
    expect(actual).toEqual(expected);
  });
});

test('a layer whose exact vertices are still being imported offers nothing to snap to', async () => {
  const engine = await openWorkspace();
  const importedStore = new CompactGeometryStore();
  importedStore.setFeature(1, {geometry: {type: 'LineString', coordinates: ROADS[6]}});
  jest.spyOn(engine.workspace, 'getGeometryStore').mockResolvedValue(importedStore);

  expect(await snapTo(engine, ROADS[6][0])).toBeNull();
});
