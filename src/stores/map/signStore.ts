import {BASIC_SIGN_CATALOG} from '../../model/basicSigns';
import {createId} from '../../model/createId';
import {toStorageError} from '../../model/errors/storageError';
import {TEMPORARY_DIRECTORY} from '../../model/paths';
import {compileSigns, SIGN_CATALOGS_ASSET} from '../../model/protocol/signs';
import type {Sign, SignCatalog} from '../../model/symbols';
import type {PickedFile} from '../../services/documentPicker';
import {assertPickAcceptable, copyPickedFiles} from '../../storage/pickedFiles';
import {SIGN_CATALOG_KIND} from '../../storage/signCatalogs';
import {defineAppStore} from '../context';

interface SignState {
  /** A new array whenever a catalog is loaded, imported or removed; maps then redraw. */
  catalogs: SignCatalog[];
  /** Resolves once `catalogs` has the bundled and the user's catalogs. */
  load(): Promise<void>;
  /** Makes a catalog of picked SVG files or ZIPs of them. Nothing is added if one is unusable. */
  importCatalog(name: string, pickedFiles: PickedFile[]): Promise<SignCatalog>;
  /** Stores those of `catalogs` that the device lacks. A catalog never changes under its id. */
  addCatalogs(catalogs: SignCatalog[]): Promise<void>;
  removeCatalog(catalogId: string): Promise<void>;
}

export const signStore = defineAppStore<SignState>(({services, engine, appDocuments}, set, get) => {
  const {files, documentPicker} = services;
  let loading: Promise<void> | null = null;

  async function readCatalogs(): Promise<void> {
    const bundledCatalogs: SignCatalog[] = JSON.parse(
      await files.readEngineAsset(SIGN_CATALOGS_ASSET),
    );
    const userCatalogs = await appDocuments.list<SignCatalog>(SIGN_CATALOG_KIND);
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
      const id = createId();
      const signs = await compilePickedFiles(id, pickedFiles);
      const catalog: SignCatalog = {id, name: {en: name, ru: name}, bundled: false, signs};
      await get().addCatalogs([catalog]);
      return catalog;
    },

    async addCatalogs(catalogs) {
      await get().load();
      for (const catalog of catalogs) {
        if (!get().catalogs.some(({id}) => id === catalog.id)) {
          await appDocuments.put(SIGN_CATALOG_KIND, catalog.id, catalog);
          set({catalogs: [...get().catalogs, catalog]});
        }
      }
    },

    async removeCatalog(catalogId) {
      await appDocuments.remove(SIGN_CATALOG_KIND, catalogId);
      set({catalogs: get().catalogs.filter(catalog => catalog.id !== catalogId)});
    },
  };
});
