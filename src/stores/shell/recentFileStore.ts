import type {Layer} from '../../model/layer';
import {createRecentPick, type RecentPick} from '../../model/recentPick';
import type {PickedFile} from '../../services/documentPicker';
import {defineAppStore} from '../context';

const DOCUMENT_KIND = 'recentPicks';
const DOCUMENT_ID = 'list';
const MAX_PICK_COUNT = 4;

interface RecentFileState {
  /** Newest first. */
  picks: RecentPick[];
  /** Leaves out the picks whose copies were removed with their layers or their workspace. */
  load(): Promise<void>;
  /** Records the pick that added `layers`, in place of an earlier one of the same name. */
  remember(layers: Layer[]): Promise<void>;
  /** Returns the app's copies in the form that the system picker gives. */
  getPickedFiles(pick: RecentPick): PickedFile[];
}

export const recentFileStore = defineAppStore<RecentFileState>((context, set) => {
  const {appDocuments} = context;
  const {files} = context.services;

  async function readPicks(): Promise<RecentPick[]> {
    const picks = (await appDocuments.get<RecentPick[]>(DOCUMENT_KIND, DOCUMENT_ID)) ?? [];
    const arePresent = await Promise.all(picks.map(pick => files.exists(pick.files[0].path)));
    return picks.filter((_, index) => arePresent[index]);
  }

  return {
    picks: [],
    load: async () => set({picks: await readPicks()}),

    async remember(layers) {
      const pick = createRecentPick(layers, Date.now());
      if (pick) {
        const otherPicks = (await readPicks()).filter(({name}) => name !== pick.name);
        const picks = [pick, ...otherPicks].slice(0, MAX_PICK_COUNT);
        await appDocuments.put(DOCUMENT_KIND, DOCUMENT_ID, picks);
        set({picks});
      }
    },

    getPickedFiles: pick =>
      pick.files.map(({name, path, size}) => ({
        uri: files.getUrl(path),
        storedPath: path,
        name,
        size,
      })),
  };
});
