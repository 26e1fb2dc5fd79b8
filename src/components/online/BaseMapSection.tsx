/** The base map's section under the layer list. */
export function BaseMapSection() {
  return null;
}
