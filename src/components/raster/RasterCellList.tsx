import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import {useTranslation} from 'react-i18next';
import type {RasterCell} from '../../model/protocol/raster';
import {ListGroup, ListRow} from '../controls';
import {formatCellValue} from './formatCellValue';

/** The values that `rasterStore.readCells` found under a tap, one row for each layer. */
export function RasterCellList({cells}: {cells: RasterCell[]}) {
  const {t} = useTranslation('raster');

  function describeValues({values, label}: RasterCell): string {
    if (values.every(value => value === null)) {
      return t('cell.noData');
    }
    return (
      label ?? values.map(value => (value === null ? '—' : formatCellValue(value))).join(' · ')
    );
  }

  return (
    <ListGroup>
      {cells.map(cell => (
        <ListRow
          key={cell.layerId}
          icon={Grid3x3}
          title={describeValues(cell)}
          subtitle={`${cell.layerName} · ${t('cell.position', {
            column: cell.column,
            row: cell.row,
          })}`}
        />
      ))}
    </ListGroup>
  );
}
