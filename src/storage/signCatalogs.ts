import {SIGN_COLOR, SIGN_OUTLINE_COLOR} from '../model/symbols';
import type {LocalizedName, Sign, SignCatalog, SignGraphic, SignShape} from '../model/symbols';
import type {SqlExecutor} from './Database';
import {Documents} from './Documents';

/** Of the user's catalogs among the app's documents, and in the database of an archive. */
export const SIGN_CATALOG_KIND = 'signCatalog';

const PATH_DATA = /^[\d\s,.+\-eMLHVCSQTAZ]*$/i;
const FIXED_COLOR = /^#[\da-f]{6}$/i;

/** Stores in a workspace database those of `catalogs` that its layers or documents refer to. */
export async function embedUsedCatalogs(sql: SqlExecutor, catalogs: SignCatalog[]): Promise<void> {
  for (const catalog of catalogs) {
    const references = await sql.execute(
      `SELECT 1 FROM (SELECT json FROM layers UNION ALL SELECT json FROM documents)
       WHERE instr(json, ?) LIMIT 1`,
      [`"${catalog.id}/`],
    );
    if (references.length > 0) {
      await new Documents(sql).put(SIGN_CATALOG_KIND, catalog.id, catalog);
    }
  }
}

function isValidName({en, ru}: LocalizedName): boolean {
  return typeof en === 'string' && typeof ru === 'string';
}

function isValidShape({path, fill, stroke, strokeWidth, fillRule}: SignShape): boolean {
  return (
    PATH_DATA.test(path) &&
    Number.isFinite(strokeWidth) &&
    [undefined, 'nonzero', 'evenodd'].includes(fillRule) &&
    [fill, stroke].every(
      paint =>
        paint === null ||
        [SIGN_COLOR, SIGN_OUTLINE_COLOR].includes(paint) ||
        FIXED_COLOR.test(paint),
    )
  );
}

function isValidGraphic({width, height, anchor, shapes}: SignGraphic): boolean {
  return [width, height, ...anchor].every(Number.isFinite) && shapes.every(isValidShape);
}

function isValidSign({code, name, graphic}: Sign, catalogId: string): boolean {
  return (
    code.startsWith(`${catalogId}/`) &&
    isValidName(name) &&
    (graphic === null || isValidGraphic(graphic))
  );
}

/** Removes and returns the embedded catalogs. Throws for a malformed one, as all maps share them. */
export async function extractEmbeddedCatalogs(sql: SqlExecutor): Promise<SignCatalog[]> {
  const catalogs = await new Documents(sql).list<SignCatalog>(SIGN_CATALOG_KIND);
  for (const {id, name, bundled, signs} of catalogs) {
    if (bundled || !isValidName(name) || !signs.every(sign => isValidSign(sign, id))) {
      throw new Error(`invalid sign catalog: id=${id}`);
    }
  }
  await sql.execute('DELETE FROM documents WHERE kind = ?', [SIGN_CATALOG_KIND]);
  return catalogs;
}
