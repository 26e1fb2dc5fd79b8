import type {Feature} from '../feature';
import {defineMethod} from './method';

/** Returns the existing features among `featureIds`, in id order. For a page of features. */
export const getFeatures = defineMethod<{layerId: string; featureIds: number[]}, Feature[]>(
  'getFeatures',
  'view',
);
