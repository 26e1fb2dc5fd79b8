import type {StoredFile} from '../source';
import type {Sign} from '../symbols';
import {defineMethod} from './method';

/** The engine asset that holds the bundled `SignCatalog`s as JSON. */
export const SIGN_CATALOGS_ASSET = 'signs.json';

/** Compiles SVG files, also those in a ZIP. It rejects, naming the file, if one cannot be used. */
export const compileSigns = defineMethod<{catalogId: string; files: StoredFile[]}, Sign[]>(
  'compileSigns',
  'job',
);
