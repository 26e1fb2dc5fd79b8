import type {Position} from '../../src/model/geometry';
import {getMeasurer} from '../../src/model/measure/measurer';
import {WGS84} from '../../src/model/projections/crs';
import {readJsonFile, type ConformanceCase} from './conformanceCase';
import {TOLERANCES, type Mismatches} from './Mismatches';

interface GeodesicFile {
  distances: {
    name: string;
    from: Position;
    to: Position;
    distanceMeters: number;
    initialAzimuth: number;
  }[];
  areas: {name: string; ring: Position[]; areaSquareMeters: number; perimeterMeters: number}[];
}

const DISTANCE_TOLERANCE = {absolute: 0.01};
const AZIMUTH_TOLERANCE = {absolute: 1e-6};

function createCase(name: string, check: (mismatches: Mismatches) => void): ConformanceCase {
  return {
    name: `geodesic/${name}`,
    isWorkspaceFree: true,
    check: async (_, mismatches) => check(mismatches),
  };
}

export function createGeodesicCases(filePath: string): ConformanceCase[] {
  const {distances, areas} = readJsonFile<GeodesicFile>(filePath);
  const measurer = getMeasurer(WGS84);
  return [
    ...distances.map(({name, from, to, distanceMeters, initialAzimuth}) =>
      createCase(name, mismatches => {
        mismatches.checkClose(
          'distance',
          measurer.measureDistance(from, to).value,
          distanceMeters,
          DISTANCE_TOLERANCE,
        );
        mismatches.checkClose(
          'azimuth',
          measurer.measureAzimuth(from, to).value,
          (initialAzimuth + 360) % 360,
          AZIMUTH_TOLERANCE,
        );
      }),
    ),
    ...areas.map(({name, ring, areaSquareMeters, perimeterMeters}) =>
      createCase(name, mismatches => {
        const polygon = {type: 'Polygon' as const, coordinates: [ring]};
        mismatches.checkClose(
          'area',
          measurer.measureArea(polygon).value,
          areaSquareMeters,
          TOLERANCES.measure,
        );
        mismatches.checkClose(
          'perimeter',
          measurer.measurePerimeter(polygon).value,
          perimeterMeters,
          DISTANCE_TOLERANCE,
        );
      }),
    ),
  ];
}
