import type {Layer} from './layer';
import {isRasterLayer} from './rasterLayer';
import type {FileSource, StoredFile} from './source';

/** Files that were picked together. A workspace keeps the copies while a layer needs them. */
export interface RecentPick {
  /** The main files or archives, such as `parcels.tab, streets.zip`. */
  name: string;
  formats: string[];
  kind: Layer['kind'];
  files: StoredFile[];
  /** Milliseconds since the epoch. */
  openedAt: number;
}

function listFileSources(layer: Layer): FileSource[] {
  const source = layer.kind === 'vector' || isRasterLayer(layer) ? layer.source : null;
  return source?.type === 'file' ? [source] : [];
}

/** Returns null when no layer comes from a file, or when a copy is stored only in segments. */
export function createRecentPick(layers: Layer[], openedAt: number): RecentPick | null {
  const sources = layers.flatMap(listFileSources);
  const files = new Map(sources.flatMap(source => source.files).map(file => [file.path, file]));
  if (files.size === 0 || [...files.values()].some(file => file.segmentSize)) {
    return null;
  }
  return {
    name: [...new Set(sources.map(({entry}) => entry.split('/')[0]))].join(', '),
    formats: [...new Set(sources.map(({format}) => format))],
    kind: layers[0].kind,
    files: [...files.values()],
    openedAt,
  };
}
