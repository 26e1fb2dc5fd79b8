/** The output of the last script, in the tablet's docked panel. */
export function ConsolePanel() {
  return null;
}
