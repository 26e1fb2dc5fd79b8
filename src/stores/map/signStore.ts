import {BASIC_SIGN_CATALOG} from '../../model/basicSigns';
import {createId} from '../../model/createId';
import {toStorageError} from '../../model/errors/storageError';
import {TEMPORARY_DIRECTORY} from '../../model/paths';
import {compileSigns, SIGN_CATALOGS_ASSET} from '../../model/protocol/signs';
import type {Sign, SignCatalog} from '../../model/symbols';
import type {PickedFile} from '../../services/documentPicker';
import {assertPickAcceptable, copyPickedFiles} from '../../storage/pickedFiles';
import {defineAppStore} from '../context';

const DOCUMENT_KIND = 'signCatalog';

interface SignState {
  /** A new array whenever a catalog is loaded, imported or removed; maps then redraw. */
  catalogs: SignCatalog[];
  /** Resolves once `catalogs` has the bundled and the user's catalogs. */
  load(): Promise<void>;
  /** Makes a catalog of picked SVG files or ZIPs of them. Nothing is added if one is unusable. */
  importCatalog(name: string, pickedFiles: PickedFile[]): Promise<SignCatalog>;
  removeCatalog(catalogId: string): Promise<void>;
}

export const signStore = defineAppStore<SignState>(({services, engine, appDocuments}, set, get) => {
  const {files, documentPicker} = services;
  let loading: Promise<void> | null = null;

  async function readCatalogs(): Promise<void> {
    const bundledCatalogs: SignCatalog[] = JSON.parse(
      await files.readEngineAsset(SIGN_CATALOGS_ASSET),
    );
    const userCatalogs = await appDocuments.list<SignCatalog>(DOCUMENT_KIND);
    set({catalogs: [BASIC_SIGN_CATALOG, ...bundledCatalogs, ...userCatalogs]});
  }

  async function compilePickedFiles(catalogId: string, pickedFiles: PickedFile[]): Promise<Sign[]> {
    const directory = `${TEMPORARY_DIRECTORY}/${catalogId}`;
    try {
      assertPickAcceptable(pickedFiles);
      await files.makeDirectory(directory);
      const storedFiles = await copyPickedFiles(files, pickedFiles, directory);
      return await engine.call(compileSigns, {catalogId, files: storedFiles});
    } catch (error) {
      throw toStorageError(error);
    } finally {
      await Promise.all([files.remove(directory), documentPicker.releaseFiles(pickedFiles)]);
    }
  }

  return {
    catalogs: [BASIC_SIGN_CATALOG],

    load() {
      loading ??= readCatalogs().catch(error => {
        loading = null;
        throw error;
      });
      return loading;
    },

    async importCatalog(name, pickedFiles) {
      await get().load();
      const id = createId();
      const signs = await compilePickedFiles(id, pickedFiles);
      const catalog: SignCatalog = {id, name: {en: name, ru: name}, bundled: false, signs};
      await appDocuments.put(DOCUMENT_KIND, id, catalog);
      set({catalogs: [...get().catalogs, catalog]});
      return catalog;
    },

    async removeCatalog(catalogId) {
      await appDocuments.remove(DOCUMENT_KIND, catalogId);
      set({catalogs: get().catalogs.filter(catalog => catalog.id !== catalogId)});
    },
  };
});
