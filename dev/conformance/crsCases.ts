import type {ConformanceCase} from './conformanceCase';

export function createCrsCases(filePath: string): ConformanceCase[] {
  return [
    {name: filePath, check: () => Promise.reject(new Error('the crs checker is not written'))},
  ];
}
