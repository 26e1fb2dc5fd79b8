import {AppError} from '../../model/errors/AppError';
import {ENGINE_DIRECTORY, ENGINE_VERSION_FILE} from '../../model/paths';
import type {DatabaseConnection, DatabaseService} from '../../services/database';
import type {FileSystem} from '../../services/fileSystem';
import type {Geocoder, Place} from '../../services/geocoder';
import {GAZETTEER_ASSET_NAME, isCyrillic, toSearchKey} from './searchKey';

const MAX_PLACE_COUNT = 12;
/** Sorts after every character of a key. */
const KEY_RANGE_END = '\uffff';

/** Place ids ascend as population falls. `min` picks the best spelling of each place. */
const SEARCH_SQL = `
  SELECT matches.name, places.lon, places.lat, regions.name_en, regions.name_ru
  FROM (SELECT place_id, name, min(rank) FROM names WHERE key >= ? AND key < ?
        GROUP BY place_id ORDER BY place_id LIMIT ${MAX_PLACE_COUNT}) AS matches
  JOIN places ON places.id = matches.place_id
  JOIN regions ON regions.id = places.region_id
  ORDER BY places.id`;

/** Finds places by the start of their name, larger ones first, in the alphabet of `text`. */
async function searchGazetteer(connection: DatabaseConnection, text: string): Promise<Place[]> {
  const key = toSearchKey(text);
  const rows = key === '' ? [] : await connection.execute(SEARCH_SQL, [key, key + KEY_RANGE_END]);
  return rows.map(row => ({
    name: String(row.name),
    lon: Number(row.lon),
    lat: Number(row.lat),
    description: String(isCyrillic(key) ? row.name_ru : row.name_en),
  }));
}

/** The geocoder on the bundled gazetteer, which is installed with the engine's files. */
export function createGazetteer({
  database,
  files,
}: {
  database: DatabaseService;
  files: FileSystem;
}): Geocoder {
  let opening: Promise<DatabaseConnection> | null = null;

  async function openDatabase(): Promise<DatabaseConnection> {
    const version = await files.readEngineAsset(ENGINE_VERSION_FILE);
    const path = `${ENGINE_DIRECTORY}/${version}/${GAZETTEER_ASSET_NAME}`;
    // Opening would create an empty file in its place.
    if (!(await files.exists(path))) {
      throw new AppError('gazetteerNotInstalled', `gazetteer is not installed yet: path=${path}`);
    }
    return database.open(path);
  }

  return {
    async search(text) {
      opening ??= openDatabase().catch(error => {
        opening = null;
        throw error;
      });
      return searchGazetteer(await opening, text);
    },
  };
}
