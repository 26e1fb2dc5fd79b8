import {useTranslation} from 'react-i18next';
import {hasRasterLegend} from '../../model/legend/legend';
import type {RasterLayer} from '../../model/rasterLayer';
import {Card, Section} from '../controls';
import {PlacementSection} from './PlacementSection';
import {PyramidSection} from './PyramidSection';
import {RasterDetails} from './RasterDetails';
import {RasterDisplay} from './RasterDisplay';
import {RasterLegend} from './RasterLegend';

interface RasterPropertiesProps {
  layer: RasterLayer;
}

/** The sections of layer Properties for a raster or a grid. */
export function RasterProperties({layer}: RasterPropertiesProps) {
  const {t} = useTranslation('raster');
  const {colorModel} = layer.description;
  return (
    <>
      {!layer.geoTransform && <PlacementSection layer={layer} />}
      {colorModel === 'scalar' && <RasterDisplay layer={layer} />}
      {colorModel === 'palette' && hasRasterLegend(layer) && (
        <Section title={t('legend.title')}>
          <Card>
            <RasterLegend layer={layer} />
          </Card>
        </Section>
      )}
      <RasterDetails layer={layer} />
      <PyramidSection layer={layer} />
      {layer.geoTransform && <PlacementSection layer={layer} />}
    </>
  );
}
