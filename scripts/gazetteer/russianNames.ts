import {toSearchKey} from '../../src/storage/gazetteer/searchKey';
import {ESTABLISHED_NAMES} from './establishedNames';

/** Leaves out names in capitals, and Church Slavonic ones, which end in a hard sign. */
const RUSSIAN_NAME_PATTERN = /^(?=.*[а-я])(?!.*ъ$)[А-ЯЁ][А-Яа-яЁё0-9 .-]*$/;
const RUSSIAN_LETTERS = 'абвгдежзийклмнопрстуфхцчшщъыьэюя';
/** BGN/PCGN romanization, which GeoNames follows for places in Russia. */
const LATIN_LETTERS =
  'a,b,v,g,d,e,zh,z,i,y,k,l,m,n,o,p,r,s,t,u,f,kh,ts,ch,sh,shch,’,y,’,e,yu,ya'.split(',');

export function transliterateName(name: string): string {
  return [...toSearchKey(name)]
    .map(letter => LATIN_LETTERS[RUSSIAN_LETTERS.indexOf(letter)] ?? letter)
    .join('');
}

/** The source writes Ryazan’ but Kazan. */
function dropFinalSoftSigns(romanizedName: string): string {
  return romanizedName.replace(/’(?![a-z])/g, '');
}

function computeEditDistance(first: string, second: string): number {
  let previousRow = Array.from({length: second.length + 1}, (_, index) => index);
  for (let row = 1; row <= first.length; row++) {
    const currentRow = [row];
    for (let column = 1; column <= second.length; column++) {
      const substitutionCost = first[row - 1] === second[column - 1] ? 0 : 1;
      currentRow[column] = Math.min(
        previousRow[column] + 1,
        currentRow[column - 1] + 1,
        previousRow[column - 1] + substitutionCost,
      );
    }
    previousRow = currentRow;
  }
  return previousRow[second.length];
}

/**
 * Returns the names in the Russian alphabet, the likeliest Russian one first. The source has no
 * language tags, so that is an established name, or else the one whose romanization is nearest to
 * the place's main name.
 */
export function rankRussianNames(alternateNames: string[], mainName: string): string[] {
  const mainKey = dropFinalSoftSigns(mainName.split(/['’]/).map(toSearchKey).join('’'));
  // Of spellings that differ only there, Russian is the one with hyphens, ё and final soft signs.
  const countRussianMarks = (name: string) => name.match(/[-ё]|ь(?![а-яё])/g)?.length ?? 0;
  return alternateNames
    .filter(name => RUSSIAN_NAME_PATTERN.test(name))
    .map(name => ({
      name,
      distance: computeEditDistance(dropFinalSoftSigns(transliterateName(name)), mainKey),
    }))
    .sort(
      (first, second) =>
        Number(ESTABLISHED_NAMES.has(second.name)) - Number(ESTABLISHED_NAMES.has(first.name)) ||
        first.distance - second.distance ||
        countRussianMarks(second.name) - countRussianMarks(first.name) ||
        first.name.length - second.name.length,
    )
    .map(({name}) => name);
}
