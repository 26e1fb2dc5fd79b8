import {AppError} from '../../model/errors/AppError';
import type {Capabilities, ServiceType} from '../../model/online/capabilities';
import {
  createSourceFileError,
  getDefinitionAddress,
  parseSourceDefinition,
  type SourceDefinition,
  type TileDefinition,
} from '../../model/online/sourceDefinition';
import {getHost} from '../../model/online/url';
import {readCapabilities} from '../../model/protocol/online';
import {getSafeBaseName} from '../../model/safeFileName';
import {formatCapabilitiesUrl} from '../../online/ogcRequests';
import type {PickedFile} from '../../services/documentPicker';
import {removeSecrets} from '../../storage/archive/removeSecrets';
import {withTemporaryDirectory} from '../../storage/temporaryDirectory';
import {defineAppStore} from '../context';
import {settingsStore} from '../shell/settingsStore';
import {createServiceClient} from './createServiceClient';

const DOCUMENT_KIND = 'onlineSource';
const MAX_DEFINITION_BYTES = 64 * 1024;

export const EMPTY_TILE_DEFINITION: TileDefinition = {
  type: 'tiles',
  name: '',
  template: '',
  isTms: false,
  minZoom: 0,
  maxZoom: 19,
  attribution: '',
};

interface Drafts {
  wms: string;
  wfs: string;
  tiles: TileDefinition;
}

interface SourceState {
  /** The remembered WMS, WFS and tile sources, newest first. */
  definitions: SourceDefinition[];
  /** What is typed in each tab, kept while the sheet is closed. */
  drafts: Drafts;
  setDraft(patch: Partial<Drafts>): void;
  remember(definition: SourceDefinition): Promise<void>;
  removeSource(definition: SourceDefinition): Promise<void>;
  /** Runs GetCapabilities, and remembers a server that answers. */
  connect(type: ServiceType, url: string, signal?: AbortSignal): Promise<Capabilities>;
  /** Resolves to null when the user cancels the picker. */
  openDefinitionFile(type: SourceDefinition['type']): Promise<SourceDefinition | null>;
  /** Leaves out keys in the address. Resolves to false when the user cancels. */
  saveDefinitionFile(definition: SourceDefinition): Promise<boolean>;
}

function getDocumentId(definition: SourceDefinition): string {
  return `${definition.type} ${getDefinitionAddress(definition)}`;
}

export const sourceStore = defineAppStore<SourceState>((context, set, get) => {
  const {appDocuments, engine} = context;
  const {files, documentPicker} = context.services;
  const getStartDirectory = (type: SourceDefinition['type']) =>
    context.getState(settingsStore).defaultDirectories[type] ?? null;

  async function loadDefinitions(): Promise<void> {
    set({definitions: (await appDocuments.list<SourceDefinition>(DOCUMENT_KIND)).reverse()});
  }

  function readDefinition(
    type: SourceDefinition['type'],
    file: PickedFile,
  ): Promise<SourceDefinition> {
    return withTemporaryDirectory(files, async directory => {
      const path = `${directory}/definition`;
      if ((file.size ?? 0) <= MAX_DEFINITION_BYTES) {
        await files.copyPickedFile(file, path);
      }
      const size = file.size ?? (await files.getSize(path));
      if (size > MAX_DEFINITION_BYTES) {
        throw createSourceFileError(file.name, `size=${size}`);
      }
      try {
        return parseSourceDefinition(type, await files.readText(path), file.name);
      } catch (error) {
        throw error instanceof AppError ? error : createSourceFileError(file.name, 'not JSON');
      }
    });
  }

  loadDefinitions().catch(context.reportError);

  return {
    definitions: [],
    drafts: {wms: '', wfs: '', tiles: EMPTY_TILE_DEFINITION},
    setDraft: patch => set({drafts: {...get().drafts, ...patch}}),

    async remember(definition) {
      await appDocuments.put(DOCUMENT_KIND, getDocumentId(definition), definition);
      await loadDefinitions();
    },

    async removeSource(definition) {
      await appDocuments.remove(DOCUMENT_KIND, getDocumentId(definition));
      await loadDefinitions();
    },

    async connect(type, url, signal) {
      const capabilities = await createServiceClient(context).readReply(
        {url: formatCapabilitiesUrl(type, url), signal},
        file => engine.call(readCapabilities, {...file, type}, {signal}),
      );
      await get().remember({type, url, name: capabilities.title || getHost(url)});
      return capabilities;
    },

    async openDefinitionFile(type) {
      const pickedFiles = await documentPicker.pickFiles({startDirectory: getStartDirectory(type)});
      try {
        return pickedFiles.length > 0 ? await readDefinition(type, pickedFiles[0]) : null;
      } finally {
        await documentPicker.releaseFiles(pickedFiles);
      }
    },

    saveDefinitionFile: definition =>
      withTemporaryDirectory(files, async directory => {
        const fileName = `${getSafeBaseName(definition.name)}.${definition.type}.json`;
        const path = `${directory}/${fileName}`;
        await files.writeText(path, removeSecrets(JSON.stringify(definition)));
        const startDirectory = getStartDirectory(definition.type);
        return documentPicker.saveFile({
          path,
          fileName,
          mimeType: 'application/json',
          startDirectory,
        });
      }),
  };
});
