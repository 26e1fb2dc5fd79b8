import {readdirSync, readFileSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {createMemorySource} from '../../src/engine/io/ByteSource';
import {compileSign} from '../../src/engine/signs/compileSign';
import {SIGN_CATALOGS_ASSET} from '../../src/model/protocol/signs';
import type {LocalizedName, SignCatalog, SignKind} from '../../src/model/symbols';
import {PROJECT_DIRECTORY, type BuildStep} from './buildStep';

const SYMBOLS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src/assets/symbols');
const KIND_ORDER: SignKind[] = ['point', 'line', 'area'];

/** By directory name, in the order of the picker. */
const CATALOG_NAMES: Record<string, LocalizedName> = {
  general: {en: 'General', ru: 'Общие'},
  plans: {en: 'Plans 1:500–1:5000', ru: 'Планы 1:500–1:5000'},
  topographic: {en: 'Topographic maps', ru: 'Топографические карты'},
  utilities: {en: 'Utilities', ru: 'Инженерные сети'},
  cadastre: {en: 'Cadastre', ru: 'Кадастр'},
  geology: {en: 'Geology', ru: 'Геология'},
  forestry: {en: 'Forestry', ru: 'Лесоустройство'},
  emergency: {en: 'Emergency', ru: 'Чрезвычайные ситуации'},
};

export function compileBundledCatalogs(): SignCatalog[] {
  return Object.entries(CATALOG_NAMES).map(([id, name]) => {
    const directory = path.join(SYMBOLS_DIRECTORY, id);
    const signs = readdirSync(directory)
      .map(fileName => createMemorySource(fileName, readFileSync(path.join(directory, fileName))))
      .map(file => compileSign(file, id))
      .sort((first, second) => KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind));
    return {id, name, bundled: true, signs};
  });
}

export const buildSymbolsAssets: BuildStep = outputDirectory =>
  writeFile(
    path.join(outputDirectory, SIGN_CATALOGS_ASSET),
    JSON.stringify(compileBundledCatalogs()),
  );
