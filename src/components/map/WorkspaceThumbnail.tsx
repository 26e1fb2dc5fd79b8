import type {WorkspaceSummary} from '../../model/workspace';

interface WorkspaceThumbnailProps {
  workspace: WorkspaceSummary;
}

/** The workspace's last map picture. It fills its parent. */
export function WorkspaceThumbnail(_props: WorkspaceThumbnailProps) {
  return null;
}
