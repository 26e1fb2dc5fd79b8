import {getWorkspaceDirectory} from '../../model/paths';
import {defineAppStore} from '../context';

interface ThumbnailState {
  /** Base64 JPEG by workspace id: null where there is none, and absent until it is loaded. */
  thumbnails: Record<string, string | null | undefined>;
  load(workspaceId: string): Promise<void>;
  save(workspaceId: string, base64: string): Promise<void>;
}

function getThumbnailPath(workspaceId: string): string {
  return `${getWorkspaceDirectory(workspaceId)}/thumbnail.jpg`;
}

export const thumbnailStore = defineAppStore<ThumbnailState>(({services: {files}}, set, get) => ({
  thumbnails: {},

  async load(workspaceId) {
    const path = getThumbnailPath(workspaceId);
    if (get().thumbnails[workspaceId] === undefined) {
      const base64 = (await files.exists(path)) ? await files.readBase64(path) : null;
      set(({thumbnails}) => ({thumbnails: {[workspaceId]: base64, ...thumbnails}}));
    }
  },

  async save(workspaceId, base64) {
    if (get().thumbnails[workspaceId] !== base64) {
      set(({thumbnails}) => ({thumbnails: {...thumbnails, [workspaceId]: base64}}));
      await files.writeBase64(getThumbnailPath(workspaceId), base64);
    }
  },
}));
