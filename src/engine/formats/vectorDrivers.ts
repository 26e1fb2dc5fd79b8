import type {FormatDriver} from './driver';

export const vectorDrivers: FormatDriver[] = [];
