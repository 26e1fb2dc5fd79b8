interface MapSectionProps {
  /** True above the phone's table, where the map shows no search field, legend or tool bar. */
  compact: boolean;
}

/** The workspace's one map. It fills its parent and stays mounted. */
export function MapSection(_props: MapSectionProps) {
  return null;
}
