/** A REST SQL endpoint. Its secret is in the keychain. */
export interface Connection {
  id: string;
  name: string;
  kind: 'restSql';
  url: string;
  user: string;
  /** The keychain entry; null without a secret. */
  secretRef: string | null;
  lastTestOk: boolean | null;
}

export interface ConnectionForm extends Pick<Connection, 'name' | 'url' | 'user'> {
  /** Empty keeps the saved secret, as long as the origin of `url` is unchanged. */
  secret: string;
}

export interface DatabaseTable {
  /** Null in SQLite. */
  schema: string | null;
  name: string;
  /** As registered in `geometry_columns`. */
  geometry: {column: string; srid: number; isPostgis: boolean} | null;
}

/** A column that tells how many rows the server produced, so that a capped reply is noticed. */
export const ROW_COUNT_COLUMN = 'mensula_row_count';
