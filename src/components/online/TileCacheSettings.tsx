/** The tile cache's section of Settings. */
export function TileCacheSettings() {
  return null;
}
