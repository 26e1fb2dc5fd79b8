import {
  getEpsgCode,
  listCrsCodes,
  type Capabilities,
  type ServiceLayer,
} from '../../model/online/capabilities';
import {WEB_MERCATOR, WGS84, type Crs} from '../../model/projections/crs';
import {resolveCrsDeclarations} from '../../model/protocol/projections';
import type {WorkspaceContext} from '../context';

/** A server may list every EPSG code; beyond the preferred ones, only this many are offered. */
const MAX_CHOICE_COUNT = 60;

export interface CrsChoice {
  /** As the server spells it. */
  code: string;
  crs: Crs;
}

/**
 * Returns the known systems that a layer is offered in, the best first. Images are sharpest in the
 * map's system; features are exact in their own, which a WFS lists first.
 */
export async function listCrsChoices(
  context: WorkspaceContext,
  capabilities: Capabilities,
  layer: ServiceLayer,
): Promise<CrsChoice[]> {
  const allCodes = listCrsCodes(capabilities.layers, layer);
  const mapEpsg = context.repository.state.mapProjection?.crs.epsg;
  const preferredCodes = [mapEpsg, WEB_MERCATOR.epsg, WGS84.epsg].flatMap(epsg =>
    allCodes.filter(code => epsg && getEpsgCode(code) === epsg),
  );
  const nativeCodes = capabilities.type === 'wfs' ? allCodes.slice(0, 1) : [];
  const codes = [...new Set([...nativeCodes, ...preferredCodes, ...allCodes])].slice(
    0,
    MAX_CHOICE_COUNT,
  );
  const declarations = codes.map(text => ({type: 'text', text} as const));
  const systems = await context.engine.call(resolveCrsDeclarations, {declarations});
  return codes.flatMap((code, index) => {
    const crs = systems[index];
    return crs ? [{code, crs}] : [];
  });
}
