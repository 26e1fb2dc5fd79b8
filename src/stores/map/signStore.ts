import {BASIC_SIGN_CATALOG} from '../../model/basicSigns';
import type {SignCatalog} from '../../model/symbols';
import {defineAppStore} from '../context';

interface SignState {
  /** A new array whenever a catalog is loaded, imported or removed; maps then redraw. */
  catalogs: SignCatalog[];
  /** Resolves once `catalogs` has the bundled and the user's catalogs. */
  load(): Promise<void>;
}

export const signStore = defineAppStore<SignState>(() => ({
  catalogs: [BASIC_SIGN_CATALOG],
  load: async () => {},
}));
