/** https://www.clicketyclick.dk/databases/xbase/format/dbf.html; MapInfo `.dat` shares it. */

export const DBF_HEADER = {
  size: 32,
  version: 0,
  recordCount: 4,
  headerLength: 8,
  recordLength: 10,
  languageDriver: 29,
};

export const DBF_FIELD = {size: 32, nameLength: 11, type: 11, length: 16, decimalCount: 17};

/** dBASE III without a memo file. */
export const DBF_VERSION = 3;
/** The type letter of a field whose text is in the memo file. */
export const MEMO_TYPE = 'M';
export const DBF_HEADER_TERMINATOR = 0x0d;
export const DBF_DELETED_FLAG = 0x2a;
export const DBF_LIVE_FLAG = 0x20;

/**
 * Language driver ids by encoding. Id 87 is absent: it means "the system's ANSI code page", and
 * tools write it on Cyrillic tables too.
 */
export const LANGUAGE_DRIVER_IDS: Record<string, number[]> = {
  cp437: [1, 9, 11, 13, 15, 17, 21, 24, 25, 27],
  cp737: [106, 134],
  cp850: [2, 10, 14, 16, 18, 20, 22, 26, 29, 37, 55],
  cp852: [100, 31, 34, 35, 64, 135],
  cp857: [107, 136],
  cp860: [36],
  cp861: [103],
  cp863: [28, 108],
  cp865: [102, 8, 23],
  cp866: [38, 101],
  cp932: [19, 123],
  cp936: [77, 122],
  cp949: [78, 121],
  cp950: [79, 120],
  macintosh: [4],
  maccyrillic: [150],
  'windows-874': [80, 124],
  'windows-1250': [200],
  'windows-1251': [201],
  'windows-1252': [3, 88, 89],
  'windows-1253': [203],
  'windows-1254': [202],
  'windows-1255': [125],
  'windows-1256': [126],
  'windows-1257': [204],
};
