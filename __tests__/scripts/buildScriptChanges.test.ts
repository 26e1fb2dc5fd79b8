import {createVectorLayer} from '../../src/model/createLayer';
import {WGS84} from '../../src/model/projections/crs';
import {buildScriptChanges} from '../../src/model/scripts/buildScriptChanges';

const FIELD = {name: 'depth', type: 'int', width: null};
const LAYER = createVectorLayer(
  {
    id: 'wells',
    name: 'wells',
    crs: WGS84,
    source: {type: 'derived', origin: 'drawing'},
    fields: [FIELD],
    geometryKinds: [],
  },
  [],
);
const NEW_LAYER = {
  type: 'createLayer',
  layerId: 'new',
  name: 'New',
  crs: {id: WGS84.id, epsg: 4326},
  fields: [],
};

const buildChanges = (...edits) => buildScriptChanges(edits, [LAYER], [WGS84]);

test.each([
  [
    'an unknown column',
    {type: 'update', layerId: 'wells', columns: ['c1) = (1); --'], rowsJson: '[]'},
  ],
  [
    'an unknown assigned column',
    {type: 'assign', layerId: 'wells', idsJson: '[]', values: {fid: 1}},
  ],
  ['the removal of a layer', {type: 'removeLayer', layerId: 'wells'}],
  [
    'a restore from another table',
    {type: 'restore', layerId: 'wells', columns: ['c1'], backupTable: 'documents'},
  ],
  ['a layer id that is a path', {...NEW_LAYER, layerId: '../other'}],
  ['a taken layer id', {...NEW_LAYER, layerId: 'wells'}],
  ['an unknown field type', {type: 'addField', layerId: 'wells', field: {...FIELD, type: 'blob'}}],
])('%s is refused', (_title, edit) => {
  expect(() => buildChanges(edit)).toThrow(expect.objectContaining({code: 'scriptChangesRefused'}));
});

test('a new layer takes no snapshot from the script', () => {
  expect(
    buildChanges({...NEW_LAYER, snapshot: {file: {path: 'catalog.sqlite'}}})[0].layer.snapshot,
  ).toBeNull();
});

test('a field that the script added can be written', () => {
  const update = {type: 'update', layerId: 'wells', columns: ['c2'], rowsJson: '[[1,5]]'};
  expect(buildChanges({type: 'addField', layerId: 'wells', field: FIELD}, update)[1]).toEqual(
    update,
  );
});
