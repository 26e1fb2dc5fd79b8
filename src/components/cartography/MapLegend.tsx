/** The legend over the workspace's map, under the search field. It aligns itself to the start. */
export function MapLegend() {
  return null;
}
