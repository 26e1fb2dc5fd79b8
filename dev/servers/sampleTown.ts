// shpjs, which the format drivers import, reads the worker global as it loads.
import {getGeometryBounds} from '../../src/model/geometryParts';
import '../jest/workerGlobals';
import proj4 from 'proj4';
import type {VectorReader} from '../../src/engine/formats/driver';
import {vectorDrivers} from '../../src/engine/formats/vectorDrivers';
import type {AttributeValue} from '../../src/model/feature';
import type {Bounds, Geometry} from '../../src/model/geometry';
import {mapPositions} from '../../src/model/projections/transform';
import {createMemoryFileSet, readDirectoryFiles} from '../formats/memoryFiles';
import {SAMPLE_DATA_DIRECTORY} from '../projectPaths';

/** The systems that the stand-ins offer. They do not use the app's catalog or its axis orders. */
export const SERVER_SYSTEMS: Record<number, {definition: string; isNorthingFirst: boolean}> = {
  4326: {definition: '+proj=longlat +datum=WGS84', isNorthingFirst: true},
  3857: {definition: 'EPSG:3857', isNorthingFirst: false},
  32637: {definition: '+proj=utm +zone=37 +datum=WGS84', isNorthingFirst: false},
  28407: {
    definition:
      '+proj=tmerc +lon_0=39 +x_0=7500000 +ellps=krass +towgs84=23.57,-140.95,-79.8,0,0.35,0.79,-0.22',
    isNorthingFirst: true,
  },
};

export const TOWN_BOUNDS: Bounds = [38.738, 55.089, 38.762, 55.111];

/** Bottom first. */
export const TOWN_LAYERS = [
  {
    name: 'parks',
    title: 'Parks',
    file: 'parks.tab',
    epsg: 4326,
    fill: '#c8e3b8',
    stroke: '#a9cf96',
  },
  {
    name: 'river',
    title: 'River',
    file: 'river.tab',
    epsg: 4326,
    fill: '#a8d0ec',
    stroke: '#86b9de',
  },
  {
    name: 'parcels',
    title: 'Parcels',
    file: 'parcels.shp',
    epsg: 32637,
    fill: '#f6e7c8',
    stroke: '#c9ad78',
  },
  {
    name: 'streets',
    title: 'Streets',
    file: 'streets.tab',
    epsg: 4326,
    fill: null,
    stroke: '#8a93a3',
  },
  {
    name: 'buildings',
    title: 'Buildings',
    file: 'buildings.shp',
    epsg: 32637,
    fill: '#c98f78',
    stroke: '#a56d57',
  },
  {
    name: 'wells',
    title: 'Wells',
    file: 'wells.shp',
    epsg: 32637,
    fill: '#2f7fd1',
    stroke: '#ffffff',
  },
];

export type TownLayer = (typeof TOWN_LAYERS)[number];

export interface TownFeature {
  id: number;
  geometry: Geometry;
  bounds: Bounds;
  properties: Record<string, AttributeValue>;
}

const featuresByKey = new Map<string, Promise<TownFeature[]>>();

async function readFeatures(layer: TownLayer, epsg: number): Promise<TownFeature[]> {
  const files = createMemoryFileSet(readDirectoryFiles(SAMPLE_DATA_DIRECTORY, layer.name));
  const driver = vectorDrivers.find(candidate => candidate.identify(layer.file, files))!;
  const [reader] = (await driver.open(layer.file, files, {})) as VectorReader[];
  const converter = proj4(SERVER_SYSTEMS[layer.epsg].definition, SERVER_SYSTEMS[epsg].definition);
  return [...reader.readFeatures({withAttributes: true})].map((feature, index) => {
    const geometry = mapPositions(feature.geometry!, ([x, y]) => converter.forward([x, y]));
    const properties = Object.fromEntries(
      reader.fields.map(({name}, column) => [name, feature.values[column]]),
    );
    return {id: index + 1, geometry, bounds: getGeometryBounds(geometry)!, properties};
  });
}

/** Returns the features of a layer in `epsg` whose bounds meet `box`. */
export async function findTownFeatures(
  layer: TownLayer,
  epsg: number,
  box: Bounds | null = null,
): Promise<TownFeature[]> {
  const key = `${layer.name} ${epsg}`;
  featuresByKey.set(key, featuresByKey.get(key) ?? readFeatures(layer, epsg));
  return (await featuresByKey.get(key)!).filter(
    ({bounds}) =>
      !box ||
      (bounds[0] <= box[2] && bounds[1] <= box[3] && bounds[2] >= box[0] && bounds[3] >= box[1]),
  );
}

export function parseEpsg(crsCode: string | undefined): number {
  return Number(/\d+$/.exec(crsCode ?? '')?.[0]);
}

export function parseBox(text: string, isNorthingFirst: boolean): Bounds {
  const [first, second, third, fourth] = text.split(',').map(Number);
  return isNorthingFirst ? [second, first, fourth, third] : [first, second, third, fourth];
}
