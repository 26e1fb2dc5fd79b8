import type {Layer} from './layer';

/** Keys of `FileSource.metadata` whose values list what a driver did not read. */
const OMISSION_KINDS = ['skippedEntities', 'unreadMemoFields'] as const;

export type OmissionKind = (typeof OMISSION_KINDS)[number];

/** Returns the metadata that records an omission, which is empty when `items` is. */
export function recordOmission(kind: OmissionKind, items: string): Record<string, string> {
  return items ? {[kind]: items} : {};
}

/** Returns what the layer's file holds but the layer does not. */
export function listOmissions(layer: Layer): {kind: OmissionKind; items: string}[] {
  const metadata =
    layer.kind === 'vector' && layer.source.type === 'file' ? layer.source.metadata : {};
  return OMISSION_KINDS.filter(kind => metadata[kind]).map(kind => ({kind, items: metadata[kind]}));
}
