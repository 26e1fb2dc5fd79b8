interface SqlSectionProps {
  /** In the tablet's docked panel there is no screen header. */
  docked: boolean;
  /** False while another section covers it. */
  active: boolean;
}

/** The SQL window. It fills its parent and stays mounted once it has been shown. */
export function SqlSection(_props: SqlSectionProps) {
  return null;
}
