import {useTranslation} from 'react-i18next';
import {MAX_TILE_ZOOM} from '../../model/online/limits';
import type {TileSource} from '../../model/onlineLayer';
import {ListGroup, Stepper, SwitchRow} from '../controls';

interface TileOptionsProps {
  source: TileSource;
  onChange(patch: Partial<TileSource>): void;
}

/** The zoom range and the row order, for a new tile layer and in its Properties. */
export function TileOptions({source: {minZoom, maxZoom, isTms}, onChange}: TileOptionsProps) {
  const {t} = useTranslation('online');
  return (
    <>
      <Stepper
        label={t('tiles.minZoom')}
        value={minZoom}
        min={0}
        max={maxZoom}
        onChange={value => onChange({minZoom: value})}
      />
      <Stepper
        label={t('tiles.maxZoom')}
        value={maxZoom}
        min={minZoom}
        max={MAX_TILE_ZOOM}
        onChange={value => onChange({maxZoom: value})}
      />
      <ListGroup>
        <SwitchRow
          title={t('tiles.tms')}
          subtitle={t('tiles.tmsHint')}
          value={isTms}
          onChange={value => onChange({isTms: value})}
        />
      </ListGroup>
    </>
  );
}
