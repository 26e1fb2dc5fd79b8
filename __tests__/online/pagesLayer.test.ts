import {openHeadlessApp} from '../../dev/headless';
import {addNamedServiceLayer} from '../../dev/onlineLayers';
import {startLoopbackServer} from '../../dev/servers/loopbackServer';
import {serveTown} from '../../dev/servers/townServer';
import {legendTexts} from '../../src/i18n/legendTexts';
import {createDefaultLabelRule} from '../../src/model/defaultStyle';
import {getLayer} from '../../src/model/layer';
import {createLegend} from '../../src/model/legend/legend';
import {countTableRows, getTableRows} from '../../src/model/protocol/table';
import {mapViewStore} from '../../src/stores/map/mapViewStore';
import {
  loadPagesLayer,
  setOnlineLabelRule,
  zoomToPagesFeature,
} from '../../src/stores/online/pagesLayer';
import {tileCacheStore} from '../../src/stores/online/tileCacheStore';
import {createViewport, loadFrame} from './frames';

const PARCEL_COUNT = 862;
const MAX_POP = 2003;

let app;
let context;
let server;
let parcels;

const createCloseView = () => createViewport(parcels.crs, {metersPerDp: 1});
const createQuery = ({layer, featurePages}, options = {}) => ({
  layerId: layer.id,
  featurePages,
  sort: null,
  searchText: '',
  onlySelection: false,
  ...options,
});

async function listLabelTexts(layer) {
  const {displayList} = await loadFrame(context, layer, createCloseView());
  return displayList.items.flatMap(item => item.runs ?? []).map(run => run.text);
}

beforeAll(async () => {
  [app, server] = await Promise.all([openHeadlessApp(), startLoopbackServer(serveTown)]);
  context = await app.createWorkspace();
  const url = `${server.url}/wfs`;
  parcels = await addNamedServiceLayer(context, {type: 'wfs', url, name: 'town:parcels'});
});

afterAll(() => Promise.all([app.close(), server.close()]));

describe('after a close view', () => {
  beforeAll(() => loadFrame(context, parcels, createCloseView()));
  afterAll(() => context.getState(tileCacheStore).cache.clear());

  test('the table has the features of that view', async () => {
    const {extent, layer} = await loadPagesLayer(context, parcels);
    expect([extent, layer.featureCount < PARCEL_COUNT]).toEqual(['view', true]);
  });

  test('the legend has a swatch of the loaded geometry', () => {
    const {layers} = context.repository.state;
    const {swatch} = createLegend(getLayer(layers, parcels.id), layers, legendTexts);
    expect(swatch.geometryKind).toBe('polygon');
  });

  test('the whole layer can be loaded', async () => {
    const pagesLayer = await loadPagesLayer(context, parcels, {loadsWholeLayer: true});
    const rowCount = await context.engine.call(countTableRows, createQuery(pagesLayer));
    expect([pagesLayer.extent, rowCount]).toEqual(['whole', PARCEL_COUNT]);
  });
});

describe('with the whole layer loaded', () => {
  let pagesLayer;

  beforeAll(async () => {
    pagesLayer = await loadPagesLayer(context, parcels);
  });

  test('the table sorts a numeric field by value', async () => {
    const {fields} = pagesLayer.layer;
    const fieldIndex = fields.findIndex(field => field.name === 'pop');
    const sort = {column: fields[fieldIndex].column, isDescending: true};
    const query = createQuery(pagesLayer, {sort});
    const [row] = await context.engine.call(getTableRows, {query, offset: 0, limit: 1});
    expect(row.values[fieldIndex]).toBe(MAX_POP);
  });

  test('a row zooms the map to its feature', async () => {
    await context.getState(mapViewStore).zoomToLayer(parcels.id);
    const {view} = context.getState(mapViewStore);
    await zoomToPagesFeature(context, pagesLayer.featurePages, 1);
    expect(context.getState(mapViewStore).view.scale).toBeLessThan(view.scale / 5);
  });

  test('a saved label expression is drawn', async () => {
    const rule = createDefaultLabelRule("iif(ST_Area(geom) > 0, 'Участок', pop)", 'center');
    await setOnlineLabelRule(context, pagesLayer, rule);
    const layer = getLayer(context.repository.state.layers, parcels.id);
    expect(await listLabelTexts(layer)).toContain('Участок');
  });

  test('a label expression with an unknown field is refused', async () => {
    const rule = createDefaultLabelRule('owner_name', 'center');
    await expect(setOnlineLabelRule(context, pagesLayer, rule)).rejects.toMatchObject({
      code: 'sqlUnknownField',
    });
  });

  test('a labeled field that a reply omits is null', async () => {
    const rule = createDefaultLabelRule("ifnull(note, 'none')", 'center');
    const labels = {rule, fieldNames: ['note']};
    expect(await listLabelTexts({...parcels, labels})).toContain('none');
  });
});
