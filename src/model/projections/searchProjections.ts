import type {ProjectionEntry} from './projectionsFile';

type Searchable = Pick<ProjectionEntry, 'name' | 'nameRu' | 'epsg'>;

/** Splits into lowercase words and numbers, so that `UTM37N` and `utm 37 n` are equal. */
function splitWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/ё/g, 'е')
      .replace(/ü/g, 'u')
      .match(/\d+|[a-zа-я]+/g) ?? []
  );
}

/** Returns the words that `filterByQuery` searches in. */
export function getSearchText({name, nameRu = '', epsg}: Searchable): string {
  const aliases = [
    name.replace(/^Pulkovo 19(\d\d).*/, 'SK $1'),
    name.includes('Gauss-Kruger') ? 'GK ГК' : '',
    epsg === 3857 ? 'Web Mercator Веб Меркатор' : '',
    epsg === null ? '' : `EPSG ${epsg}`,
  ];
  return ` ${splitWords([name, nameRu, ...aliases].join(' ')).join(' ')} `;
}

/**
 * Returns a function that ranks a search text: 2 when it has every word of `query`, 1 when it has
 * words that start with them, and 0 otherwise.
 */
function createQueryRanker(query: string): (searchText: string) => number {
  const words = splitWords(query);
  return searchText => {
    if (!words.every(word => searchText.includes(` ${word}`))) {
      return 0;
    }
    return words.every(word => !/\d/.test(word) || searchText.includes(` ${word} `)) ? 2 : 1;
  };
}

/** Returns the items that match `query`, those with its exact numbers first. */
export function filterByQuery<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const rank = createQueryRanker(query);
  const ranks = items.map(item => rank(getText(item)));
  return [2, 1].flatMap(expected => items.filter((_, index) => ranks[index] === expected));
}
