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

/** Returns the items that have every word of `query`. A number may be partial only if none has it whole. */
export function filterByQuery<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = splitWords(query);
  const numbers = words.filter(word => /\d/.test(word));
  const matches = items.filter(item => words.every(word => getText(item).includes(` ${word}`)));
  const exactMatches = matches.filter(item =>
    numbers.every(number => getText(item).includes(` ${number} `)),
  );
  return exactMatches.length > 0 ? exactMatches : matches;
}
