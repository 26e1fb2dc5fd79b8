import type {DatasetChecker} from './conformanceCase';

export const checkOgcCapabilities: DatasetChecker = async () => {
  throw new Error('the capabilities checker is not written');
};

export const checkOgcFeatures: DatasetChecker = async () => {
  throw new Error('the GetFeature checker is not written');
};
