import {createId} from '../../model/createId';
import {serializeError, type SerializedError} from '../../model/errors/AppError';
import type {Script} from '../../model/scripts/script';
import {getUniqueName} from '../../model/uniqueName';
import {defineAppStore} from '../context';
import {createLatestWriter} from '../createLatestWriter';
import {pickScriptFiles, shareScriptFile} from './scriptFiles';

const DOCUMENT_KIND = 'script';

interface ScriptListState {
  /** Null until they are loaded. */
  scripts: Script[] | null;
  /** Of loading the list. */
  error: SerializedError | null;
  load(): Promise<void>;
  /** A taken name gets a suffix. Resolves to the id. */
  create(name: string, code: string): Promise<string>;
  /** The list changes at once; the promise resolves when the change is stored. */
  update(scriptId: string, patch: Partial<Omit<Script, 'id'>>): Promise<void>;
  remove(scriptId: string): Promise<void>;
  /** Asks for `.py` files and resolves to the ids of the new scripts. */
  importFiles(): Promise<string[]>;
  share(script: Script): Promise<void>;
}

export const scriptListStore = defineAppStore<ScriptListState>((context, set, get) => {
  const {appDocuments} = context;
  const writers = new Map<string, (script: Script | null) => Promise<void>>();
  const getScripts = () => get().scripts ?? [];

  /** Null removes the script. Both go through one writer, so a late save cannot bring it back. */
  function writeScript(scriptId: string, script: Script | null): Promise<void> {
    const write =
      writers.get(scriptId) ??
      createLatestWriter((latest: Script | null) =>
        latest
          ? appDocuments.put(DOCUMENT_KIND, scriptId, latest)
          : appDocuments.remove(DOCUMENT_KIND, scriptId),
      );
    writers.set(scriptId, write);
    return write(script);
  }

  return {
    scripts: null,
    error: null,

    async load() {
      try {
        const scripts = get().scripts ?? (await appDocuments.list<Script>(DOCUMENT_KIND));
        set({scripts: get().scripts ?? scripts, error: null});
      } catch (error) {
        set({error: serializeError(error)});
      }
    },

    async create(name, code) {
      await get().load();
      const uniqueName = getUniqueName(
        name,
        getScripts().map(script => script.name),
      );
      const script = {
        id: createId(),
        name: uniqueName,
        code,
        updatedAt: Date.now(),
        lastRunStatus: null,
      };
      await writeScript(script.id, script);
      set({scripts: [...getScripts(), script]});
      return script.id;
    },

    async update(scriptId, patch) {
      const previous = getScripts().find(script => script.id === scriptId);
      if (previous) {
        const updated = {
          ...previous,
          ...(patch.code === undefined ? {} : {updatedAt: Date.now()}),
          ...patch,
        };
        set({scripts: getScripts().map(script => (script === previous ? updated : script))});
        await writeScript(scriptId, updated);
      }
    },

    async remove(scriptId) {
      await writeScript(scriptId, null);
      set({scripts: getScripts().filter(script => script.id !== scriptId)});
    },

    async importFiles() {
      const scriptIds: string[] = [];
      for (const {name, code} of await pickScriptFiles(context)) {
        scriptIds.push(await get().create(name, code));
      }
      return scriptIds;
    },

    share: script => shareScriptFile(context, script),
  };
});
