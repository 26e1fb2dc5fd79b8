import {importGeoJson, openHeadlessApp, type HeadlessApp} from '../../dev/headless';
import {legendTexts} from '../../src/i18n/legendTexts';
import {deleteFeatures} from '../../src/model/changes/buildChanges';
import {createDefaultLabelRule} from '../../src/model/defaultStyle';
import {getLayer, getVectorLayer, type VectorLayer} from '../../src/model/layer';
import {createLegend} from '../../src/model/legend/legend';
import {getFeatures} from '../../src/model/protocol/features';
import {countThemeClasses, countThemeDots} from '../../src/model/protocol/thematic';
import {createIndividualTheme, createRangesTheme} from '../../src/model/thematic/themeRules';
import type {IndividualTheme, RangesTheme} from '../../src/model/thematicLayer';
import {styleStore} from '../../src/stores/cartography/styleStore';
import {thematicStore} from '../../src/stores/cartography/thematicStore';
import type {WorkspaceContext} from '../../src/stores/context';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';

const TOWNS = [
  {kind: 'town', pop: 10, growth: -4},
  {kind: 'town', pop: 25, growth: 1},
  {kind: 'city', pop: 1000, growth: 2},
  {kind: null, pop: null, growth: 3},
];
const [KIND, POP, GROWTH] = ['c1', 'c2', 'c3'];
const RANGES = createRangesTheme(POP, [10, 100, 1000]);

let app: HeadlessApp;
let context: WorkspaceContext;
let layer: VectorLayer;

const getWorkspace = () => context.getState(workspaceStore);
const getThemes = () => context.getState(thematicStore);
const getStyles = () => context.getState(styleStore);

function countClasses(theme: RangesTheme | IndividualTheme): Promise<number[]> {
  return context.engine.call(countThemeClasses, {layerId: layer.id, theme});
}

beforeAll(async () => {
  app = await openHeadlessApp();
  context = await app.createWorkspace();
  const geometry = {type: 'Point' as const, coordinates: [38, 55]};
  layer = await importGeoJson(
    context,
    'towns',
    TOWNS.map(properties => ({geometry, properties})),
  );
});

afterAll(() => app.close());

describe('new themes', () => {
  test.each([
    ['ranges', [POP], ['10', '10 – 25', '25 – 1,000']],
    ['individual', [KIND], ['city', 'town', 'No value', 'Other values']],
    ['bars', [POP, GROWTH], ['pop', 'growth']],
    ['pies', [POP, GROWTH], ['pop', 'growth']],
    ['symbols', [POP], ['1,000', '200', '100']],
    ['symbols', [GROWTH], ['2', '1', '0.2', 'Below zero']],
    ['dotDensity', [POP], ['1 dot = 1']],
  ] as const)('the legend of %s on %j is %j', async (type, columns, expectedLabels) => {
    const theme = await getThemes().createTheme(layer.id, type, [...columns]);
    const layerId = await getThemes().saveTheme({
      layerId: null,
      baseLayerId: layer.id,
      name: type,
      theme,
    });

    const {layers} = getWorkspace();
    const {entries} = createLegend(getLayer(layers, layerId), layers, legendTexts);
    expect(entries.map(entry => entry.label)).toEqual(expectedLabels);
  });

  test.each(['ranges', 'symbols', 'dotDensity'] as const)('%s refuses a text field', async type => {
    await expect(getThemes().createTheme(layer.id, type, [KIND])).rejects.toMatchObject({
      code: 'themeFieldNotNumeric',
      parameters: {fieldName: 'kind'},
    });
  });

  test('the dot count is the sum of each feature’s whole dots', async () => {
    const params = {layerId: layer.id, column: POP, dotValue: 15};
    expect(await context.engine.call(countThemeDots, params)).toBe(0 + 1 + 66);
  });

  test('a label expression with an unknown field is refused by its name', async () => {
    const rule = createDefaultLabelRule('popp', 'center');
    await expect(getStyles().setLabelRule(layer.id, rule)).rejects.toThrow('popp');
  });
});

describe('changes', () => {
  afterEach(async () => {
    await getWorkspace().updateLayer<VectorLayer>(layer.id, {filter: null});
    while (getWorkspace().canUndo) {
      await getWorkspace().undo();
    }
  });

  test('a deleted feature is not counted, not even as a null', async () => {
    await getWorkspace().applyChanges(deleteFeatures(layer, [1]));
    expect(await countClasses(createIndividualTheme(KIND, ['town', null]))).toEqual([1, 1, 1]);
  });

  test('class counts follow the filter of the base layer', async () => {
    await getWorkspace().updateLayer<VectorLayer>(layer.id, {filter: 'pop > 10'});
    expect(await countClasses(RANGES)).toEqual([1, 1]);
  });

  test('a field of nulls only is refused', async () => {
    await getWorkspace().applyChanges(deleteFeatures(layer, [1, 2, 3]));
    await expect(getThemes().createTheme(layer.id, 'ranges', [POP])).rejects.toMatchObject({
      code: 'fieldHasNoValues',
    });
  });

  test('a feature style applies to the given features only', async () => {
    const symbol = {...layer.defaultStyle.symbol, color: '#ff0000'};
    await getStyles().setFeatureStyle(layer.id, [2], {symbol});

    const sources = await Promise.all(
      [1, 2].map(featureId => getStyles().readFeatureStyle({layerId: layer.id, featureId})),
    );
    expect(sources.map(source => source?.style.symbol)).toEqual([
      layer.defaultStyle.symbol,
      symbol,
    ]);
  });

  test('undo restores the feature styles that a new default replaced', async () => {
    await getStyles().setFeatureStyle(layer.id, [2], {symbol: layer.defaultStyle.symbol});
    const {styles} = getVectorLayer(getWorkspace().layers, layer.id);
    await getStyles().setDefaultStyle(layer.id, layer.defaultStyle, true);

    await getWorkspace().undo();

    expect(getVectorLayer(getWorkspace().layers, layer.id).styles).toEqual(styles);
  });

  test('an empty label override removes the stored one', async () => {
    const feature = {layerId: layer.id, featureId: 1};
    await getStyles().setLabelOverride(feature, {text: 'Home', hidden: true});
    await getStyles().setLabelOverride(feature, {});

    const [stored] = await context.engine.call(getFeatures, {layerId: layer.id, featureIds: [1]});
    expect(stored.labelOverride).toBeNull();
  });
});
