import type {Crs} from '../../model/projections/crs';
import type {ProjectionEntry} from '../../model/projections/projectionsFile';
import type {AssetReader} from './catalog';
import {isSameDatumDefinition, isSameProjection} from './compareDefinitions';
import {getDefinition} from './getDefinition';
import {resolveCrs} from './resolveCrs';

/** Returns the first of `entries` that defines the same system as `crs`, or null. */
export function findMatchingEntry(
  crs: Crs,
  entries: ProjectionEntry[],
  assets: AssetReader,
): ProjectionEntry | null {
  const definition = getDefinition(crs);
  function isMatch(entry: ProjectionEntry): boolean {
    const entryCrs = resolveCrs({type: 'text', text: entry.definition}, assets);
    const entryDefinition = entryCrs && getDefinition(entryCrs);
    return (
      entryDefinition !== null &&
      entryCrs?.datum?.code === crs.datum?.code &&
      isSameProjection(entryDefinition, definition) &&
      isSameDatumDefinition(entryDefinition, definition)
    );
  }
  return entries.find(isMatch) ?? null;
}
