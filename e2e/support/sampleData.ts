import {readdirSync} from 'node:fs';
import path from 'node:path';
import {SAMPLE_DATA_DIRECTORY} from '../../dev/projectPaths';

/** Returns the paths of all files of the named datasets: `parcels` gives `parcels.shp` and so on. */
export function getSampleFiles(...datasetNames: string[]): string[] {
  const fileNames = readdirSync(SAMPLE_DATA_DIRECTORY);
  return datasetNames.flatMap(datasetName => {
    const datasetFileNames = fileNames.filter(name => path.parse(name).name === datasetName);
    if (datasetFileNames.length === 0) {
      throw new Error(`dev/sample-data has no dataset "${datasetName}"`);
    }
    return datasetFileNames.map(name => path.join(SAMPLE_DATA_DIRECTORY, name));
  });
}
