import type {WorkspaceSummary} from '../../model/workspace';

interface WorkspaceArchiveActionsProps {
  workspace: WorkspaceSummary;
  /** Closes the sheet. */
  onDone(): void;
}

/** Rows that save or share a workspace as one file, inside a sheet. */
export function WorkspaceArchiveActions(_props: WorkspaceArchiveActionsProps) {
  return null;
}
