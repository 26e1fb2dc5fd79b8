import Database from 'better-sqlite3';
import {toSearchKey} from '../../src/storage/gazetteer/searchKey';
import {rankRussianNames, transliterateName} from './russianNames';

/** Columns of a GeoNames dump: https://download.geonames.org/export/dump/readme.txt */
const COLUMNS = {
  name: 1,
  asciiName: 2,
  alternateNames: 3,
  latitude: 4,
  longitude: 5,
  featureCode: 7,
  countryCode: 8,
  regionCode: 10,
  population: 14,
};
const REGION_SEAT_CODE = 'PPLA';

const SCHEMA_SQL = `
  CREATE TABLE regions (id INTEGER PRIMARY KEY, name_en TEXT, name_ru TEXT);
  CREATE TABLE places (id INTEGER PRIMARY KEY, lon REAL, lat REAL, region_id INTEGER);
  CREATE TABLE names (key TEXT, place_id INTEGER, name TEXT, rank INTEGER, PRIMARY KEY (key, place_id)) WITHOUT ROWID`;

interface SourcePlace {
  /** The main name first. */
  latinNames: string[];
  russianNames: string[];
  lon: number;
  lat: number;
  countryCode: string;
  regionKey: string;
  isRegionSeat: boolean;
  population: number;
}

function parsePlace(line: string): SourcePlace {
  const cells = line.split('\t');
  const name = cells[COLUMNS.name];
  const alternateNames = cells[COLUMNS.alternateNames].split(',');
  const russianNames = rankRussianNames(alternateNames, name);
  // Moskva for Moscow. The other Latin alternates are in every language, and would add irrelevant
  // matches.
  const romanizedKeys = russianNames.map(russianName =>
    toSearchKey(transliterateName(russianName)),
  );
  const romanizedNames = alternateNames.filter(other => romanizedKeys.includes(toSearchKey(other)));
  return {
    latinNames: [name, cells[COLUMNS.asciiName], ...romanizedNames],
    russianNames,
    lon: Number(cells[COLUMNS.longitude]),
    lat: Number(cells[COLUMNS.latitude]),
    countryCode: cells[COLUMNS.countryCode],
    regionKey: `${cells[COLUMNS.countryCode]}.${cells[COLUMNS.regionCode]}`,
    isRegionSeat: cells[COLUMNS.featureCode] === REGION_SEAT_CODE,
    population: Number(cells[COLUMNS.population]),
  };
}

/** The source names no regions, so a region is told by its country and its seat. */
function describeRegion(
  countryCode: string,
  seat: SourcePlace | undefined,
): [en: string, ru: string] {
  const formatRegion = (language: string, seatName: string | undefined) =>
    [new Intl.DisplayNames(language, {type: 'region'}).of(countryCode), seatName]
      .filter(Boolean)
      .join(' · ');
  return [
    formatRegion('en', seat?.latinNames[0]),
    formatRegion('ru', seat?.russianNames[0] ?? seat?.latinNames[0]),
  ];
}

/** Writes a new SQLite file for `searchGazetteer` from the text of a GeoNames dump. */
export function writeGazetteer(dumpText: string, outputPath: string): void {
  const places = dumpText
    .split('\n')
    .filter(Boolean)
    .map(parsePlace)
    .sort((first, second) => second.population - first.population);
  // A seat that is not its region's largest place is obscure, or a mistake of the source.
  const largestPlaces = new Map([...places].reverse().map(place => [place.regionKey, place]));
  const seats = new Map([...largestPlaces].filter(([, place]) => place.isRegionSeat));
  const database = new Database(outputPath);
  database.exec(SCHEMA_SQL);
  const insertRegion = database.prepare('INSERT INTO regions VALUES (?, ?, ?)');
  const insertPlace = database.prepare('INSERT INTO places VALUES (?, ?, ?, ?)');
  const insertName = database.prepare('INSERT OR IGNORE INTO names VALUES (?, ?, ?, ?)');
  const regionIds = new Map<string, number>();

  function addPlace(place: SourcePlace, placeId: number): void {
    const seat = place.isRegionSeat ? undefined : seats.get(place.regionKey);
    const regionKey = seat?.regionKey ?? place.countryCode;
    if (!regionIds.has(regionKey)) {
      regionIds.set(regionKey, regionIds.size);
      insertRegion.run(regionIds.get(regionKey), ...describeRegion(place.countryCode, seat));
    }
    insertPlace.run(placeId, place.lon, place.lat, regionIds.get(regionKey));
    [...place.latinNames, ...place.russianNames].forEach((name, rank) =>
      insertName.run(toSearchKey(name), placeId, name, rank),
    );
  }

  database.transaction(() => places.forEach(addPlace))();
  database.exec('VACUUM');
  database.close();
}
