import {hasUnsavedInput, isDraft, type Draft, type Tool} from '../../model/editing/tool';
import type {Documents} from '../../storage/Documents';
import {defineWorkspaceStore} from '../context';
import {layoutStore} from '../shell/layoutStore';
import {createLatestWriter} from '../createLatestWriter';

const DRAFT_KIND = 'mapDraft';
const OPTIONS_KIND = 'mapToolOptions';

export interface ToolOptions {
  isSnapping: boolean;
  isMaskShown: boolean;
  movesSharedVertices: boolean;
}

interface ToolState {
  /** Null while a tap identifies features. */
  tool: Tool | null;
  /** A draft that was left with Back, or for a tool that edits nothing. */
  suspendedDraft: Draft | null;
  options: ToolOptions;
  /** Resolves when the stored draft has been read. */
  restored: Promise<void>;
  /** A new draft replaces the unsaved one: confirm that first, see `getUnsavedDraft`. */
  start(tool: Tool): void;
  /** Replaces the state of the active tool. */
  update(tool: Tool): void;
  /** Leaves the tool and keeps its unsaved input. */
  suspend(): void;
  resume(): void;
  /** Leaves the tool and drops its input. */
  close(): void;
  discardSuspendedDraft(): void;
  toggleOption(name: keyof ToolOptions): void;
  /** Resolves when the draft, as it is now, is stored. */
  flush(): Promise<void>;
}

export function getUnsavedDraft({tool, suspendedDraft}: ToolState): Draft | null {
  return tool && isDraft(tool) && hasUnsavedInput(tool) ? tool : suspendedDraft;
}

/** For the transaction that saves the draft, so that a crash can neither lose nor repeat it. */
export function removeStoredDraft(documents: Documents): Promise<void> {
  return documents.remove(DRAFT_KIND, '');
}

export const toolStore = defineWorkspaceStore<ToolState>((context, set, get) => {
  const {documents, repository, reportError} = context;
  const writeDraft = createLatestWriter((draft: Draft | null) =>
    draft ? documents.put(DRAFT_KIND, '', draft) : removeStoredDraft(documents),
  );
  let lastWrite = Promise.resolve();

  function setTools(tools: Partial<Pick<ToolState, 'tool' | 'suspendedDraft'>>): void {
    const previousDraft = getUnsavedDraft(get());
    set(tools);
    const draft = getUnsavedDraft(get());
    if (draft !== previousDraft) {
      lastWrite = writeDraft(draft).catch(reportError);
    }
  }

  function keepIfLayerExists<Kind extends Tool>(tool: Kind | null): Kind | null {
    const layerId = tool && 'layerId' in tool ? tool.layerId : null;
    return layerId === null || repository.state.layers.some(({id}) => id === layerId) ? tool : null;
  }

  async function restoreState(): Promise<void> {
    const options = await documents.get<ToolOptions>(OPTIONS_KIND, '');
    const draft = await documents.get<Draft>(DRAFT_KIND, '');
    set({options: options ?? get().options, tool: get().tool ?? keepIfLayerExists(draft)});
  }

  repository.subscribe(({layers, mapProjection}, previous) => {
    if (mapProjection?.crs.id !== previous.mapProjection?.crs.id) {
      get().suspend();
    }
    if (layers.length < previous.layers.length) {
      const {tool, suspendedDraft} = get();
      setTools({tool: keepIfLayerExists(tool), suspendedDraft: keepIfLayerExists(suspendedDraft)});
    }
  });

  return {
    tool: null,
    suspendedDraft: null,
    options: {isSnapping: true, isMaskShown: false, movesSharedVertices: true},
    restored: restoreState().catch(reportError),

    start(tool) {
      setTools({tool, suspendedDraft: isDraft(tool) ? null : getUnsavedDraft(get())});
      context.getState(layoutStore).showSection('map');
    },

    update: tool => setTools({tool}),
    suspend: () => setTools({tool: null, suspendedDraft: getUnsavedDraft(get())}),
    resume: () => setTools({tool: get().suspendedDraft, suspendedDraft: null}),
    close: () => setTools({tool: null}),
    discardSuspendedDraft: () => setTools({suspendedDraft: null}),

    toggleOption(name) {
      set({options: {...get().options, [name]: !get().options[name]}});
      documents.put(OPTIONS_KIND, '', get().options).catch(reportError);
    },

    flush: () => lastWrite,
  };
});
