import type {ConformanceCase} from './conformanceCase';

export function createGeodesicCases(filePath: string): ConformanceCase[] {
  return [
    {name: filePath, check: () => Promise.reject(new Error('the geodesic checker is not written'))},
  ];
}
