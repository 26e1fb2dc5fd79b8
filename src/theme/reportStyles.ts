/** The inks of a printed page. */
export const REPORT_COLORS = {
  paper: '#ffffff',
  ink: '#1b1f27',
  secondaryInk: '#555d6b',
  rule: '#c9ced6',
  headerFill: '#eef0f3',
  grid: '#3d4452',
} as const;
