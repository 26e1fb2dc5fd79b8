import type {LayerBase} from './layer';

export interface ThematicLayer extends LayerBase {
  kind: 'thematic';
  baseLayerId: string;
}
