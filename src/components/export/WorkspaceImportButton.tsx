/** The icon button of the Workspaces header that opens a workspace archive. */
export function WorkspaceImportButton() {
  return null;
}
