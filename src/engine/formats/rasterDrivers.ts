import type {FormatDriver} from './driver';

export const rasterDrivers: FormatDriver[] = [];
