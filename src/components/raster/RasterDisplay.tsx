import {useTranslation} from 'react-i18next';
import type {RasterLayer, RasterStyle} from '../../model/rasterLayer';
import {useStore} from '../../stores/context/useStore';
import {rasterStore} from '../../stores/raster/rasterStore';
import {Card, Column, ListGroup, Section, Slider, SwitchRow, useToast} from '../controls';
import {formatCellValue} from './formatCellValue';
import {RampPicker} from './RampPicker';
import {RangeFields} from './RangeFields';
import {RasterLegend} from './RasterLegend';
import {RasterPreview} from './RasterPreview';

const EXAGGERATION = {min: 0.5, max: 20, step: 0.5};

/** The colour ramp and hillshade of a single-band layer. Changes are saved at once. */
export function RasterDisplay({layer}: {layer: RasterLayer}) {
  const {t} = useTranslation('raster');
  const toast = useToast();
  const updateStyle = useStore(rasterStore, state => state.updateStyle);
  const {style} = layer;
  const changeStyle = (patch: Partial<RasterStyle>) =>
    updateStyle(layer.id, patch).catch(toast.showError);
  return (
    <Section title={t('display.title')}>
      <Column>
        <Card>
          <Column>
            {layer.geoTransform && <RasterPreview layer={layer} />}
            <RasterLegend layer={layer} />
            <RampPicker
              value={style.ramp}
              isRampReversed={style.isRampReversed}
              onChange={ramp => changeStyle({ramp})}
            />
            <RangeFields
              range={style.range}
              defaultRange={layer.description.stretch[0]}
              onChange={range => changeStyle({range})}
            />
          </Column>
        </Card>
        <ListGroup>
          <SwitchRow
            title={t('display.reverse')}
            value={style.isRampReversed}
            onChange={isRampReversed => changeStyle({isRampReversed})}
          />
          <SwitchRow
            title={t('display.hillshade')}
            subtitle={t('display.hillshadeHint')}
            value={style.hasHillshade}
            onChange={hasHillshade => changeStyle({hasHillshade})}
          />
        </ListGroup>
        {style.hasHillshade && (
          <Card>
            <Slider
              {...EXAGGERATION}
              label={t('display.exaggeration')}
              value={style.exaggeration}
              formatValue={value => `× ${formatCellValue(value)}`}
              onCommit={exaggeration => changeStyle({exaggeration})}
            />
          </Card>
        )}
      </Column>
    </Section>
  );
}
