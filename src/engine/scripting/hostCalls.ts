/** The functions that the `mensula` Python package calls. Arguments and results are JSON. */
import type {AnalysisOperation} from '../../model/analysis/operation';
import type {FeatureChange} from '../../model/changes/change';
import {AppError, serializeError} from '../../model/errors/AppError';
import type {AttributeValue, FieldDefinition} from '../../model/feature';
import {isVectorLayer} from '../../model/layer';
import {WGS84, type Crs} from '../../model/projections/crs';
import type {PythonEvent, ViewChange} from '../../model/scripts/protocol';
import {AnalysisRun, type AnalysisOutput} from '../analysis/AnalysisRun';
import {analyzeFeatures} from '../analysis/analyze';
import {createLayerInput} from '../analysis/layerInput';
import {resolveCrs} from '../projections/resolveCrs';
import {findMatchingIds} from '../sql/expressions';
import {
  decodeGeometryValue,
  encodeGeometryValue,
  isGeometryValue,
  UNKNOWN_CRS,
} from '../sql/geometryValue';
import {convertResultToLayer} from '../sql/resultLayer';
import {describeColumns, formatResultRow} from '../sql/resultValues';
import {runSelect, runStatement} from '../sql/runStatement';
import type {SqlParameter, SqlParameters} from '../sql/StatementConnection';
import {assertFitsInPython, listPageGeometries} from './listGeometries';
import {createPatch, parseGeometry, type ScriptGeometry} from './scriptValues';
import type {ScriptWorkspace} from './ScriptWorkspace';

type Properties = Record<string, AttributeValue>;
type ScriptParameter = AttributeValue | ScriptGeometry;
type ScriptParameters = ScriptParameter[] | Record<string, ScriptParameter>;
/** Null `featureIds` stand for the whole layer. */
type LayerSubset = {layerId: string; featureIds: number[] | null};

function createHostFunctions(script: ScriptWorkspace, send: (event: PythonEvent) => void) {
  const getMapCrs = () =>
    script.read().mapProjection?.crs ?? script.read().layers.at(-1)?.crs ?? WGS84;

  /** @param source An EPSG code, the id of a layer, or null for the map. */
  function getCrs(source: number | string | null): Crs {
    if (typeof source === 'string') {
      return script.getLayerSchema(source).crs;
    }
    const crs =
      source === null ? getMapCrs() : resolveCrs({type: 'epsg', code: source}, script.files);
    if (!crs) {
      throw new AppError('sqlUnknownEpsg', `Unknown EPSG code ${source}`, {code: String(source)});
    }
    return crs;
  }

  const getSourceCrs = ({layerId}: ScriptGeometry) =>
    layerId === null ? UNKNOWN_CRS : script.getLayerSchema(layerId).crs;

  function convertParameters(parameters: ScriptParameters): SqlParameters {
    const convertParameter = (value: ScriptParameter): SqlParameter => {
      if (typeof value !== 'object' || value === null) {
        return value;
      }
      const geometry = parseGeometry(value.geometry);
      return geometry && encodeGeometryValue(geometry, getSourceCrs(value));
    };
    return Array.isArray(parameters)
      ? parameters.map(convertParameter)
      : Object.fromEntries(
          Object.entries(parameters).map(([name, value]) => [name, convertParameter(value)]),
        );
  }

  function convertPatch(layerId: string, properties: Properties, source: ScriptGeometry | null) {
    const geometry = source ? {geometry: source.geometry, crs: getSourceCrs(source)} : undefined;
    return createPatch(script.getLayerSchema(layerId), properties, geometry);
  }

  function createFilledLayer(name: string, {crs, fields, features}: AnalysisOutput): string {
    return script.createLayer(name, crs, fields, features).id;
  }

  return {
    listLayers: () =>
      script
        .read()
        .layers.filter(isVectorLayer)
        .map(({id, name}) => ({id, name})),

    describeLayer(layerId: string) {
      const {name, fields, featureCount, bounds, geometryKinds, crs} = script
        .read()
        .getVectorLayer(layerId);
      return {name, fields, featureCount, bounds, geometryKinds, epsg: crs.epsg};
    },

    createLayer: (name: string, fields: FieldDefinition[], crsSource: number | string | null) =>
      script.createLayer(name, getCrs(crsSource), fields).id,

    addField: (layerId: string, field: FieldDefinition) => script.addField(layerId, field),

    findFeatureIds: (layerId: string, condition: string, parameters: ScriptParameters) =>
      findMatchingIds(
        script.createSqlEnvironment(),
        layerId,
        condition,
        convertParameters(parameters),
      ),

    readProperties(layerId: string, featureIds: number[]) {
      const {fields} = script.getLayerSchema(layerId);
      const features = [
        ...script.getDatabase(layerId).readFeatures({fields, featureIds, withGeometry: false}),
      ];
      const largeIntegerFields = fields.filter(
        ({name, type}) =>
          type === 'int' && features.some(({attributes}) => typeof attributes[name] === 'string'),
      );
      return {
        ids: features.map(({id}) => id),
        properties: features.map(({attributes}) => attributes),
        largeIntegerFields: largeIntegerFields.map(({name}) => name),
      };
    },

    readGeometries: (layerId: string, featureIds: number[]) =>
      listPageGeometries(script.getDatabase(layerId).readFeatures({fields: [], featureIds})),

    readGeometry(layerId: string, featureId: number) {
      script.assertFeaturesExist(layerId, [featureId]);
      const featureIds = [featureId];
      const [{geometry}] = script.getDatabase(layerId).readFeatures({fields: [], featureIds});
      assertFitsInPython(geometry);
      return geometry;
    },

    assertFeaturesExist: (layerId: string, featureIds: number[]) =>
      script.assertFeaturesExist(layerId, featureIds),

    addFeature: (layerId: string, properties: Properties, geometry: ScriptGeometry) =>
      script.addFeature(layerId, convertPatch(layerId, properties, geometry)),

    /** Returns the values as they are stored. */
    updateFeature(
      layerId: string,
      featureId: number,
      properties: Properties,
      geometry: ScriptGeometry | null,
    ) {
      const patch = convertPatch(layerId, properties, geometry);
      script.updateFeature(layerId, featureId, patch);
      const {fields} = script.getLayerSchema(layerId);
      const integerFields = fields.filter(({type}) => type === 'int').map(({name}) => name);
      return {...patch, integerFields};
    },

    deleteFeatures: (layerId: string, featureIds: number[]) =>
      script.deleteFeatures(layerId, featureIds),
    getSelection: (layerId: string) => script.getSelection(layerId),
    select: (layerId: string, featureIds: number[]) => script.select(layerId, featureIds),

    runSql(sql: string, parameters: ScriptParameters) {
      const outcome = runStatement(
        script.createSqlEnvironment(),
        sql,
        convertParameters(parameters),
      );
      if (outcome.kind === 'update') {
        script.applyUpdates(outcome.layerId, outcome.changes as FeatureChange[]);
        return {updatedCount: outcome.updatedCount};
      }
      const columns = describeColumns(outcome);
      const rows = outcome.rows.map(row =>
        formatResultRow(row, columns, 'type').map((value, index) => {
          const rawValue = row[index];
          return isGeometryValue(rawValue) ? decodeGeometryValue(rawValue) : value;
        }),
      );
      return {columns, rows};
    },

    createQueryLayer(name: string, sql: string, parameters: ScriptParameters) {
      const environment = script.createSqlEnvironment();
      const result = convertResultToLayer(
        environment,
        runSelect(environment, sql, convertParameters(parameters)),
      );
      return createFilledLayer(name, {...result, crs: result.crs ?? getMapCrs()});
    },

    analyze(
      name: string,
      operation: AnalysisOperation,
      input: LayerSubset,
      other: LayerSubset | null,
    ) {
      const openInput = ({layerId, featureIds}: LayerSubset) =>
        createLayerInput(
          script.read().getVectorLayer(layerId),
          script.getDatabase(layerId),
          featureIds,
        );
      const run = new AnalysisRun(getMapCrs());
      const layerId = createFilledLayer(
        name,
        analyzeFeatures(run, operation, openInput(input), other && openInput(other)),
      );
      return {layerId, issues: run.getReport().issues};
    },

    getView: () => script.view,
    changeView: (viewChange: ViewChange) => script.changeView(viewChange),
    commit() {
      const {edits, ...commit} = script.takeCommit();
      edits.forEach(edit => send({type: 'edit', edit}));
      send({type: 'commit', commit});
    },
  };
}

/** Returns the function through which Python calls them. It answers `{result}` or `{error}`. */
export function createHostCall(script: ScriptWorkspace, send: (event: PythonEvent) => void) {
  const functions: Record<string, (...values: never[]) => unknown> = createHostFunctions(
    script,
    send,
  );
  return (functionName: string, argumentsJson: string): string => {
    try {
      return JSON.stringify({
        result: functions[functionName](...(JSON.parse(argumentsJson) as never[])) ?? null,
      });
    } catch (error) {
      return JSON.stringify({error: serializeError(error)});
    }
  };
}
