import Globe from 'lucide-react-native/icons/globe';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Layer} from '../../model/layer';
import {isFarOutsideAreaOfUse} from '../../model/projections/areaOfUse';
import {WGS84, type Crs} from '../../model/projections/crs';
import {getCrsName, getShortCrsName} from '../../model/projections/displayName';
import {isSameDatum} from '../../model/projections/transform';
import {useStore} from '../../stores/context/useStore';
import {layerCrsStore} from '../../stores/projections/layerCrsStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {
  Banner,
  Column,
  ErrorCard,
  ListGroup,
  ListRow,
  useAsyncAction,
  useDialogs,
  useToast,
} from '../controls';
import {DatumRows} from './DatumRows';
import {ProjectionPicker} from './ProjectionPicker';

function getRelation(layerCrs: Crs, mapCrs: Crs) {
  if (layerCrs.id === mapCrs.id || layerCrs.kind === 'nonEarth') {
    return 'sameProjection';
  }
  return isSameDatum(layerCrs, mapCrs) ? 'sameDatum' : 'shifted';
}

/** The section of layer Properties with the projection and the datum shift in use. */
export function LayerProjectionSection({layer}: {layer: Layer}) {
  const {t, i18n} = useTranslation('projections');
  const dialogs = useDialogs();
  const toast = useToast();
  const mapCrs = useStore(workspaceStore, state => state.mapProjection?.crs) ?? layer.crs;
  const {affectsAllLayers, assignCrs} = useStore(layerCrsStore, state => state);
  const [isPicking, setIsPicking] = useState(false);
  const {crs, bounds} = layer;
  // A service or a base layer decides the projection of the other kinds.
  const canAssign = ['vector', 'raster', 'grid'].includes(layer.kind);

  const assignment = useAsyncAction(async (_, selected: Crs) => {
    setIsPicking(false);
    const confirmation = {
      title: t('layer.assignTitle', {name: getCrsName(selected, i18n.language)}),
      message: affectsAllLayers(selected)
        ? t('layer.assignAllMessage')
        : t('layer.assignMessage', {layer: layer.name}),
      confirmLabel: t('layer.assignConfirm'),
    };
    if (selected.id !== crs.id && (await dialogs.confirm(confirmation))) {
      await assignCrs(layer.id, selected);
      toast.show({message: t('layer.assigned')});
    }
  });

  return (
    <Column gap="sm">
      <ListGroup
        title={t('projection')}
        note={t(`layer.${getRelation(crs, mapCrs)}`, {
          name: getShortCrsName(mapCrs, i18n.language),
        })}
      >
        <ListRow
          title={getCrsName(crs, i18n.language)}
          subtitle={crs.epsg ? `EPSG:${crs.epsg}` : undefined}
        />
        {crs.kind !== 'nonEarth' && crs.datum?.code !== WGS84.epsg && <DatumRows crs={crs} />}
        {canAssign && (
          <ListRow
            title={t('layer.assign')}
            icon={Globe}
            chevron
            disabled={layer.state === 'loading'}
            onPress={() => setIsPicking(true)}
          />
        )}
      </ListGroup>
      {crs.kind === 'nonEarth' && <Banner rounded message={t('layer.nonEarth')} />}
      {canAssign && bounds && isFarOutsideAreaOfUse(crs, bounds) && (
        <Banner rounded tone="warning" message={t('layer.farOutside')} />
      )}
      <ErrorCard error={assignment.error} />
      <ProjectionPicker
        visible={isPicking}
        onSelect={assignment.run}
        onClose={() => setIsPicking(false)}
      />
    </Column>
  );
}
