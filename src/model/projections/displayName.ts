import type {Crs} from './crs';

type Named = Pick<Crs, 'name' | 'nameRu'>;

const ENGLISH_ABBREVIATIONS: [RegExp, string][] = [
  [/^WGS 84 \/ Pseudo-Mercator$/, 'Web Mercator'],
  [/^WGS 84 \/ /, ''],
  [/UTM zone/, 'UTM'],
  [/(3-degree Gauss-Kruger|GSK 3GK)( zone)?/, '3° GK'],
  [/Gauss-Kruger( zone)?/, 'GK'],
  [/ \/ /, ' '],
  [/_/g, ' '],
];

const RUSSIAN_ABBREVIATIONS: [RegExp, string][] = [
  [/ \(Пулково \d+\)/, ''],
  [/^Пулково 1942 \/ (?=СК-63)/, ''],
  [/ \/ Гаусса-Крюгера/, ''],
];

export function getCrsName(crs: Named, language: string): string {
  return (language === 'ru' && crs.nameRu) || crs.name;
}

/** Returns a name for a chip or a list row, such as `UTM 37N`. */
export function getShortCrsName(crs: Named, language: string): string {
  const abbreviations =
    language === 'ru' && crs.nameRu ? RUSSIAN_ABBREVIATIONS : ENGLISH_ABBREVIATIONS;
  return abbreviations.reduce(
    (name, [pattern, text]) => name.replace(pattern, text),
    getCrsName(crs, language),
  );
}
