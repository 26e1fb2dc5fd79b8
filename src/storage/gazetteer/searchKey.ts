export const GAZETTEER_ASSET_NAME = 'gazetteer.sqlite';

/** Folds case, accents, ё and punctuation, so that a name and a typed prefix compare as text. */
export function toSearchKey(text: string): string {
  return (
    text
      .toLowerCase()
      .normalize('NFD')
      // The breve of й stays: it is a letter of its own, not an accented и.
      .replace(/и\u0306/g, 'й')
      .replace(/[\u0300-\u036f'’‘`.]/g, '')
      .replace(/[\s\-–—]+/g, ' ')
      .trim()
  );
}

export function isCyrillic(text: string): boolean {
  return /[а-яё]/i.test(text);
}
