import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {BaseMapType} from '../../services/views';
import {useAppContext, useStore} from '../../stores/context/useStore';
import {baseMapStore} from '../../stores/online/baseMapStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {theme} from '../../theme';
import {ListGroup, ListRow, SegmentedTabs, SwitchRow} from '../controls';
import {useBaseMapState} from './useBaseMapState';

const MAP_TYPES: BaseMapType[] = ['standard', 'terrain', 'satellite', 'hybrid'];

/** The base map's section under the layer list. */
export function BaseMapSection() {
  const {t} = useTranslation('online');
  const {services, reportError} = useAppContext();
  const hasLayers = useStore(workspaceStore, all => all.layers.length > 0);
  const {isEnabled, mapType, update} = useStore(baseMapStore, all => all);
  const state = useBaseMapState();
  if (!hasLayers) {
    return null;
  }
  if (!services.BaseMap) {
    return (
      <ListGroup title={t('baseMap.title')}>
        <ListRow
          icon={MapIcon}
          title={t('baseMap.provider')}
          subtitle={t('baseMap.states.noKey')}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup title={t('baseMap.title')}>
      <SwitchRow
        icon={MapIcon}
        title={t('baseMap.provider')}
        subtitle={t(`baseMap.states.${state}`)}
        value={isEnabled}
        onChange={value => update({isEnabled: value}).catch(reportError)}
      />
      {isEnabled && (
        <View style={styles.types}>
          <SegmentedTabs
            label={t('baseMap.type')}
            options={MAP_TYPES.map(value => ({value, label: t(`baseMap.types.${value}`)}))}
            value={mapType}
            onChange={value => update({mapType: value}).catch(reportError)}
          />
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({types: {padding: theme.spacing.sm}});
