import {createLayerChoice, INITIAL_ANALYSIS_FORM, resolveForm} from '../../src/model/analysis/form';
import {createVectorLayer} from '../../src/model/createLayer';
import {WGS84} from '../../src/model/projections/crs';

const WELLS = createVectorLayer(
  {
    id: 'wells',
    name: 'wells',
    crs: WGS84,
    source: {type: 'derived', origin: 'drawing'},
    fields: [],
    geometryKinds: ['point'],
  },
  [],
);

const createRequest = (patch, selection = {}) =>
  resolveForm({...INITIAL_ANALYSIS_FORM, ...patch}, [WELLS], selection).request;

test.each([
  [0, 'm'],
  [-5, 'm'],
  [null, 'm'],
  [1000.001, 'km'],
])('a buffer distance of %p %s cannot run', (distance, unit) => {
  expect(createRequest({distance, unit})).toBeNull();
});

test('a buffer distance of 1,000 km runs in meters', () => {
  expect(createRequest({distance: 1000, unit: 'km'}).operation.distanceMeters).toBe(1_000_000);
});

test('an operation without a distance ignores an invalid one', () => {
  expect(createRequest({type: 'dissolve', distance: 0})).not.toBeNull();
});

test('a whole layer is not overlaid with itself', () => {
  expect(createRequest({type: 'overlay'})).toBeNull();
});

test('a layer can be queried against its own selection', () => {
  const other = {...createLayerChoice('wells'), selectedOnly: true};

  expect(createRequest({type: 'query', other}, {wells: [1]}).other).toEqual({
    layerId: 'wells',
    selectedOnly: true,
  });
});

test('a dissolve field that was deleted is not requested', () => {
  expect(createRequest({type: 'dissolve', dissolveField: 'deleted'}).operation.field).toBeNull();
});
