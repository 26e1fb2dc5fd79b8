import {useNavigation} from '@react-navigation/native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import {useTranslation} from 'react-i18next';
import type {RasterLayer} from '../../model/rasterLayer';
import {Button, Column, ListGroup, ListRow, Section} from '../controls';

export function PlacementSection({layer}: {layer: RasterLayer}) {
  const {t} = useTranslation('raster');
  const navigation = useNavigation();
  const count = layer.controlPoints.length;
  const openPlacement = () => navigation.navigate('ImagePlacement', {layerId: layer.id});
  return (
    <Section title={t('placement.section')}>
      {layer.geoTransform ? (
        <ListGroup>
          <ListRow
            chevron
            icon={Crosshair}
            title={count > 0 ? t('placement.fromPoints', {count}) : t('placement.fromFile')}
            subtitle={t(count > 0 ? 'placement.edit' : 'placement.open')}
            onPress={openPlacement}
          />
        </ListGroup>
      ) : (
        <Column>
          <ListGroup>
            <ListRow
              icon={Crosshair}
              title={t('placement.unplaced')}
              subtitle={t('placement.unplacedHint')}
            />
          </ListGroup>
          <Button label={t('placement.open')} onPress={openPlacement} />
        </Column>
      )}
    </Section>
  );
}
