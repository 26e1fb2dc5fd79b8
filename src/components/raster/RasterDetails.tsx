import {useTranslation} from 'react-i18next';
import {getCellSize} from '../../model/raster/geoTransform';
import {fitsFullScan} from '../../model/raster/pyramidLevels';
import type {RasterLayer} from '../../model/rasterLayer';
import {Column, ListGroup, ListRow, Section} from '../controls';
import {formatCellValue} from './formatCellValue';
import {StatisticsSection} from './StatisticsSection';

const CELL_SIZE_DIGITS = 4;

export function RasterDetails({layer}: {layer: RasterLayer}) {
  const {t} = useTranslation('raster');
  const {width, height, bandCount, dataType, colorModel, valueRange, noData} = layer.description;

  function describeCellSize(): string | null {
    if (!layer.geoTransform) {
      return null;
    }
    const isGeographic = layer.crs.kind === 'geographic';
    const cell = getCellSize(layer.geoTransform);
    const sides = [cell.width, cell.height].map(side =>
      formatCellValue(side * (isGeographic ? 1 : layer.crs.metersPerUnit), CELL_SIZE_DIGITS),
    );
    return t(isGeographic ? 'details.degreeCell' : 'details.metricCell', {
      size: [...new Set(sides)].join(' × '),
    });
  }

  const cellSize = describeCellSize();
  return (
    <Section title={t(layer.kind === 'grid' ? 'details.gridTitle' : 'details.rasterTitle')}>
      <Column>
        <ListGroup>
          <ListRow title={t('details.size')} value={t('details.pixelSize', {width, height})} />
          {cellSize !== null && <ListRow title={t('details.cellSize')} value={cellSize} />}
          <ListRow title={t('details.bands')} value={`${bandCount} × ${dataType}`} />
          {colorModel === 'scalar' && (
            <ListRow
              title={t('details.valueRange')}
              value={`${formatCellValue(valueRange.min)} … ${formatCellValue(valueRange.max)}`}
            />
          )}
          {noData !== null && (
            <ListRow title={t('details.noData')} value={formatCellValue(noData)} />
          )}
        </ListGroup>
        {colorModel !== 'palette' && fitsFullScan(layer.description) && (
          <StatisticsSection layer={layer} />
        )}
      </Column>
    </Section>
  );
}
