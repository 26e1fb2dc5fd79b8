/** Shown under the header of the map and of the layer list. */
export function OfflineBanner() {
  return null;
}
