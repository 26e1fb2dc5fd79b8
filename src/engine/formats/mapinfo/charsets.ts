import {findEncoding} from '../common/encoding';

/** Encodings by MapInfo `Charset` name. `Neutral` declares none, so it is absent. */
export const MAPINFO_CHARSETS: Record<string, string> = {
  WindowsLatin2: 'windows-1250',
  WindowsCyrillic: 'windows-1251',
  WindowsLatin1: 'windows-1252',
  WindowsGreek: 'windows-1253',
  WindowsTurkish: 'windows-1254',
  WindowsHebrew: 'windows-1255',
  WindowsArabic: 'windows-1256',
  WindowsBalticRim: 'windows-1257',
  WindowsVietnamese: 'windows-1258',
  WindowsThai: 'windows-874',
  WindowsJapanese: 'cp932',
  WindowsSimpChinese: 'cp936',
  WindowsKorean: 'cp949',
  WindowsTradChinese: 'cp950',
  PackedEUCJapanese: 'euc-jp',
  MacRoman: 'macintosh',
  'UTF-8': 'utf-8',
};

/** Returns null for `Neutral` and for unknown names. */
export function findCharsetEncoding(charset: string): string | null {
  const name = Object.keys(MAPINFO_CHARSETS).find(
    key => key.toLowerCase() === charset.toLowerCase(),
  );
  // The remaining names are `CodePage866` and `ISO8859_5` with their like.
  return name ? MAPINFO_CHARSETS[name] : findEncoding(charset.replace(/^CodePage/i, ''));
}
