import {createLayerBase} from '../../model/createLayer';
import {getVectorLayer} from '../../model/layer';
import {
  classifyColumn,
  listDistinctValues,
  summarizeColumns,
  type NumericSummary,
} from '../../model/protocol/thematic';
import {MAX_CATEGORY_COUNT} from '../../model/thematic/palettes';
import {
  createIndividualTheme,
  createRangesTheme,
  createScaledTheme,
  DEFAULT_CLASS_COUNT,
  setBreaks,
} from '../../model/thematic/themeRules';
import {listThemeColumns} from '../../model/thematicLayer';
import type {RangesTheme, ThematicLayer, Theme, ThemeType} from '../../model/thematicLayer';
import {defineWorkspaceStore} from '../context';
import {workspaceStore} from '../workspace/workspaceStore';

interface SaveOptions {
  /** The thematic layer to change; null adds one. */
  layerId: string | null;
  baseLayerId: string;
  /** It gets a suffix when taken. */
  name: string;
  theme: Theme;
}

interface ThematicActions {
  /** Returns a theme fitted to the values. Rejects for a field that the type cannot use. */
  createTheme(baseLayerId: string, type: ThemeType, columns: string[]): Promise<Theme>;
  /** Null for individual values, which need not be numbers. */
  summarizeTheme(baseLayerId: string, theme: Theme): Promise<NumericSummary | null>;
  /** Returns `theme` with new breaks by its method. Manual breaks stay as they are. */
  classify(baseLayerId: string, theme: RangesTheme, classCount: number): Promise<RangesTheme>;
  /** Resolves to the id of the thematic layer. */
  saveTheme(options: SaveOptions): Promise<string>;
}

export const thematicStore = defineWorkspaceStore<ThematicActions>(context => {
  const {engine} = context;
  return {
    async createTheme(layerId, type, columns) {
      const [column] = columns;
      if (type === 'ranges') {
        const breaks = await engine.call(classifyColumn, {
          layerId,
          column,
          method: 'quantile',
          classCount: DEFAULT_CLASS_COUNT,
        });
        return createRangesTheme(column, breaks);
      }
      if (type === 'individual') {
        const limit = MAX_CATEGORY_COUNT;
        const {values} = await engine.call(listDistinctValues, {layerId, column, limit});
        return createIndividualTheme(column, values);
      }
      const summary = await engine.call(summarizeColumns, {layerId, columns});
      return createScaledTheme(type, columns, summary);
    },

    summarizeTheme: async (layerId, theme) =>
      theme.type === 'individual'
        ? null
        : engine.call(summarizeColumns, {layerId, columns: listThemeColumns(theme)}),

    async classify(layerId, theme, classCount) {
      const {column, method} = theme;
      return method === 'manual'
        ? theme
        : setBreaks(
            theme,
            await engine.call(classifyColumn, {layerId, column, method, classCount}),
          );
    },

    async saveTheme({layerId, baseLayerId, name, theme}) {
      const {layers, addLayer, updateLayer} = context.getState(workspaceStore);
      const baseLayer = getVectorLayer(layers, baseLayerId);
      const {crs, bounds} = baseLayer;
      const otherLayers = layers.filter(layer => layer.id !== layerId);
      const common = createLayerBase({name, crs, bounds}, otherLayers);
      if (layerId) {
        const patch = {name: common.name, crs, bounds, baseLayerId, theme};
        await updateLayer<ThematicLayer>(layerId, patch);
        return layerId;
      }
      // Recolored features must not cover the layers above their base layer.
      const recolorsFeatures = theme.type === 'ranges' || theme.type === 'individual';
      const index = recolorsFeatures ? layers.indexOf(baseLayer) : 0;
      await addLayer({...common, kind: 'thematic', baseLayerId, theme}, index);
      return common.id;
    },
  };
});
