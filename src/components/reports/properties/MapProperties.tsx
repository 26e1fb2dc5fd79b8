import Grid from 'lucide-react-native/icons/grid-3x3';
import Move from 'lucide-react-native/icons/move';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import {useTranslation} from 'react-i18next';
import {DENOMINATOR_RANGE} from '../../../model/reports/report';
import {useWorkspaceContext} from '../../../stores/context/useStore';
import {getFrameExtent, getWorkspaceExtent} from '../../../stores/reports/frameExtent';
import {ListGroup, ListRow, SwitchRow} from '../../controls';
import type {PropertiesProps} from './PropertiesProps';
import {RangeField} from './RangeField';

export function MapProperties({
  frame,
  onChange,
  onEditExtent,
}: PropertiesProps<'map'> & {onEditExtent(): void}) {
  const {t} = useTranslation('reports');
  const context = useWorkspaceContext();
  const extent = getFrameExtent(context, frame);
  return (
    <>
      {extent && (
        <RangeField
          label={t('map.scale')}
          value={extent.denominator}
          {...DENOMINATOR_RANGE}
          onChange={denominator => onChange({extent: {...extent, denominator}})}
        />
      )}
      <ListGroup>
        <ListRow
          chevron
          icon={Move}
          title={t('map.editExtent')}
          disabled={!extent}
          onPress={onEditExtent}
        />
        <ListRow
          icon={ScanEye}
          title={t('map.useMapView')}
          disabled={!extent}
          onPress={() => onChange({extent: getWorkspaceExtent(context, frame)})}
        />
        <SwitchRow
          icon={Grid}
          title={t('map.grid')}
          value={frame.props.hasGrid}
          onChange={hasGrid => onChange({hasGrid})}
        />
      </ListGroup>
    </>
  );
}
