import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {BandStatistics} from '../../model/protocol/raster';
import type {RasterLayer} from '../../model/rasterLayer';
import {useStore} from '../../stores/context/useStore';
import {rasterStore} from '../../stores/raster/rasterStore';
import {Button, ErrorCard, ListGroup, ListRow, ProgressCard, useAsyncAction} from '../controls';
import {formatCellValue} from './formatCellValue';

/** The exact range and mean of each band, computed on request. */
export function StatisticsSection({layer}: {layer: RasterLayer}) {
  const {t} = useTranslation('raster');
  const computeStatistics = useStore(rasterStore, state => state.computeStatistics);
  const [bands, setBands] = useState<(BandStatistics | null)[] | null>(null);
  const computing = useAsyncAction(async control =>
    setBands(await computeStatistics(layer.id, control)),
  );

  function describeBand(band: BandStatistics | null): string {
    return band
      ? t('statistics.summary', {
          min: formatCellValue(band.min),
          max: formatCellValue(band.max),
          mean: formatCellValue(band.mean),
        })
      : t('cell.noData');
  }

  if (bands) {
    return (
      <ListGroup>
        {bands.map((band, index) => (
          <ListRow
            key={index}
            title={t('statistics.band', {number: index + 1})}
            subtitle={describeBand(band)}
          />
        ))}
      </ListGroup>
    );
  }
  return (
    <>
      <ErrorCard error={computing.error} />
      <ProgressCard
        working={computing.working}
        fraction={computing.progress}
        onCancel={computing.cancel}
      />
      <Button
        variant="secondary"
        label={t('statistics.compute')}
        disabled={computing.working}
        onPress={computing.run}
      />
    </>
  );
}
