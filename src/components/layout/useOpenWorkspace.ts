import type {WorkspaceSummary} from '../../model/workspace';
import {useStore, useWorkspaceContext} from '../../stores/context/useStore';
import {workspaceListStore} from '../../stores/workspace/workspaceListStore';

export function useOpenWorkspace(): WorkspaceSummary | undefined {
  const {workspaceId} = useWorkspaceContext();
  return useStore(workspaceListStore, state =>
    state.workspaces?.find(({id}) => id === workspaceId),
  );
}
