import type {LayerBase} from './layer';

export interface OnlineLayer extends LayerBase {
  kind: 'wms' | 'wfs' | 'tiles' | 'query';
}
