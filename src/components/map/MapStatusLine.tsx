/** Cursor coordinates, scale and projection, under the map. */
export function MapStatusLine() {
  return null;
}
