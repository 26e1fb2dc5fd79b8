import type {DatasetChecker} from './conformanceCase';

export const checkRaster: DatasetChecker = async () => {
  throw new Error('the raster checker is not written');
};
