import {
  getNameKey,
  parseFileLine,
  type ProjectionEntry,
} from '../../model/projections/projectionsFile';
import {filterByQuery, getSearchText} from '../../model/projections/searchProjections';
import type {ProjectionCategory, ProjectionQuery} from '../../model/protocol/projections';
import type {Catalog} from './catalog';

interface IndexedEntry {
  entry: ProjectionEntry;
  category: string;
  searchText: string;
}

export interface CatalogIndex {
  categories: ProjectionCategory[];
  items: IndexedEntry[];
  /** `getNameKey` of every English and Russian name. */
  nameKeys: Set<string>;
}

const indexes = new WeakMap<Catalog, CatalogIndex>();

/** Builds the index on first use. */
export function getCatalogIndex(catalog: Catalog): CatalogIndex {
  const index = indexes.get(catalog) ?? buildIndex(catalog);
  indexes.set(catalog, index);
  return index;
}

function buildIndex(catalog: Catalog): CatalogIndex {
  const index: CatalogIndex = {categories: [], items: [], nameKeys: new Set()};
  for (const line of catalog.lines.map(parseFileLine)) {
    if (line.type === 'category') {
      index.categories.push({name: line.name, nameRu: line.attributes.ru, count: 0});
    } else if (line.type === 'projection') {
      const {name, epsg, definition, attributes} = line;
      const entry = {name, nameRu: attributes.ru, epsg, definition, isUserDefined: false};
      const category = index.categories[index.categories.length - 1];
      category.count++;
      index.items.push({entry, category: category.name, searchText: getSearchText(entry)});
      index.nameKeys.add(getNameKey(name)).add(getNameKey(entry.nameRu ?? name));
    }
  }
  return index;
}

export function searchCatalog(
  catalog: Catalog,
  {text, category}: ProjectionQuery,
): ProjectionEntry[] {
  const items = getCatalogIndex(catalog).items.filter(
    item => category === null || item.category === category,
  );
  return filterByQuery(items, text, item => item.searchText).map(item => item.entry);
}
