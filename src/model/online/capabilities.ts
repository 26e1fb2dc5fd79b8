import type {Bounds} from '../geometry';
import type {WfsVersion, WmsVersion} from '../onlineLayer';

export type ServiceType = 'wms' | 'wfs';

export interface ServiceLayer {
  /** Null for a WMS group that cannot be requested. */
  name: string | null;
  title: string;
  /** Index of the enclosing layer in `Capabilities.layers`. */
  parentIndex: number | null;
  /** Without those of the enclosing layers; see `listCrsCodes`. */
  ownCrsCodes: string[];
  /** In WGS 84 degrees. */
  bounds: Bounds | null;
  styles: {name: string; title: string}[];
  isQueryable: boolean;
  attribution: string;
}

interface CapabilitiesBase {
  title: string;
  /** In document order. */
  layers: ServiceLayer[];
  /** Those that the app can decode, the preferred one first. A WFS also has its GML. */
  formats: string[];
}

export interface WmsCapabilities extends CapabilitiesBase {
  type: 'wms';
  version: WmsVersion;
  infoFormat: string | null;
}

export interface WfsCapabilities extends CapabilitiesBase {
  type: 'wfs';
  version: WfsVersion;
  featureCap: number | null;
}

export type Capabilities = WmsCapabilities | WfsCapabilities;

/** Returns the layers from the root of the tree down to `layer`. */
export function listLineage(layers: ServiceLayer[], layer: ServiceLayer): ServiceLayer[] {
  const {parentIndex} = layer;
  return parentIndex === null ? [layer] : [...listLineage(layers, layers[parentIndex]), layer];
}

/** Includes the inherited codes, which are stored once because a root may list thousands. */
export function listCrsCodes(layers: ServiceLayer[], layer: ServiceLayer): string[] {
  return [...new Set(listLineage(layers, layer).flatMap(({ownCrsCodes}) => ownCrsCodes))];
}

/** Returns the layers whose title or name contains `text`, with the groups that enclose them. */
export function searchServiceLayers(layers: ServiceLayer[], text: string): ServiceLayer[] {
  const foldedText = text.trim().toLowerCase();
  const matches = layers.filter(({name, title}) =>
    `${title}\n${name ?? ''}`.toLowerCase().includes(foldedText),
  );
  const shownLayers = new Set(matches.flatMap(layer => listLineage(layers, layer)));
  return layers.filter(layer => shownLayers.has(layer));
}

/** Returns the EPSG number of `EPSG:4326` and of its URN and URL forms. */
export function getEpsgCode(crsCode: string): number | null {
  const match = /epsg.*?(\d+)$/i.exec(crsCode);
  return match ? Number(match[1]) : null;
}
