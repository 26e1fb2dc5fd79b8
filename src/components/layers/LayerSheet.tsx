import type {VectorLayer} from '../../model/layer';
import {FieldsSheet} from '../editing/FieldsSheet';
import {ExportSheet} from '../export/ExportSheet';
import {LayerFilterSheet} from '../sql/LayerFilterSheet';

export type LayerSheetName = 'filter' | 'fields' | 'export';

interface LayerSheetProps {
  name: LayerSheetName;
  layer: VectorLayer;
  onClose(): void;
}

/** One of the sheets that both the layer menu and the table menu open. */
export function LayerSheet({name, ...props}: LayerSheetProps) {
  switch (name) {
    case 'filter':
      return <LayerFilterSheet {...props} />;
    case 'fields':
      return <FieldsSheet {...props} />;
    case 'export':
      return <ExportSheet {...props} />;
  }
}
