import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {Layer} from '../../model/layer';
import {MAX_TABLE_ROW_COUNT, MAX_VIEW_FEATURE_COUNT} from '../../model/online/limits';
import {
  isOnlineFeatureLayer,
  isOnlineLayer,
  type OnlineLayer,
  type TileLayer,
  type WfsLayer,
} from '../../model/onlineLayer';
import {useAppContext, useStore} from '../../stores/context/useStore';
import {connectionStore} from '../../stores/online/connectionStore';
import {onlineStatusStore} from '../../stores/online/onlineStatusStore';
import {isReadByView} from '../../stores/online/readLayerFeatures';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {ListGroup, ListRow, SwitchRow, useToast} from '../controls';
import {LocalCopyAction} from './LocalCopyAction';
import {OnlineLayerProblem} from './OnlineLayerStatus';
import {TileOptions} from './TileOptions';

/** Returns the titles and values of the rows that describe a source. */
function useSourceRows({source}: OnlineLayer): string[][] {
  const {t} = useTranslation('online');
  const {reportError} = useAppContext();
  const {connections, load} = useStore(connectionStore, state => state);
  useEffect(() => {
    load().catch(reportError);
  }, [load, reportError]);
  switch (source.type) {
    case 'tiles':
      return [
        [t('tiles.template'), source.template],
        [t('tiles.attribution'), source.attribution],
      ];
    case 'wms':
      return [
        [t('service.url'), source.url],
        [t('properties.version'), source.version],
        [t('properties.serverLayer'), source.layerName],
        [t('service.style'), source.styleName],
        [t('service.format'), source.format],
      ];
    case 'wfs':
      return [
        [t('service.url'), source.url],
        [t('properties.version'), source.version],
        [t('properties.serverLayer'), source.typeName],
        [t('service.format'), source.outputFormat ? 'GeoJSON' : 'GML'],
      ];
    case 'db':
      return [
        [t('connections.one'), connections?.find(({id}) => id === source.connectionId)?.name ?? ''],
        [t('properties.table'), [source.schema, source.tableName].filter(Boolean).join('.')],
        [t('properties.geometryColumn'), source.geometryColumn ?? ''],
      ];
  }
}

function ServerSection({layer}: {layer: OnlineLayer}) {
  const {t} = useTranslation('online');
  const toast = useToast();
  const updateLayer = useStore(workspaceStore, state => state.updateLayer);
  const reload = useStore(onlineStatusStore, state => state.reload);
  const sourceRows = useSourceRows(layer).filter(([, value]) => value !== '');

  function describeLimit(): string | undefined {
    if (!isOnlineFeatureLayer(layer)) {
      return undefined;
    }
    return isReadByView(layer)
      ? t('properties.viewLimit', {limit: MAX_VIEW_FEATURE_COUNT})
      : t('properties.tableLimit', {limit: MAX_TABLE_ROW_COUNT});
  }

  function reloadLayer() {
    reload(layer.id);
    toast.show({message: t('properties.reloading')});
  }

  return (
    <>
      <OnlineLayerProblem layer={layer} />
      <ListGroup title={t('properties.server')} note={describeLimit()}>
        {sourceRows.map(([title, value]) => (
          <ListRow key={title} title={title} value={value} />
        ))}
        {layer.kind === 'wfs' && (
          <SwitchRow
            title={t('properties.swapAxes')}
            subtitle={t('properties.swapAxesHint')}
            value={layer.source.swapAxes}
            onChange={swapAxes =>
              updateLayer<WfsLayer>(layer.id, {source: {...layer.source, swapAxes}}).catch(
                toast.showError,
              )
            }
          />
        )}
        <ListRow icon={RefreshCw} title={t('properties.reload')} onPress={reloadLayer} />
      </ListGroup>
      {layer.kind === 'tiles' && (
        <TileOptions
          source={layer.source}
          onChange={patch =>
            updateLayer<TileLayer>(layer.id, {source: {...layer.source, ...patch}}).catch(
              toast.showError,
            )
          }
        />
      )}
      {isOnlineFeatureLayer(layer) && <LocalCopyAction layer={layer} />}
    </>
  );
}

/** A section of layer Properties. It renders nothing for a local layer. */
export function OnlineLayerProperties({layer}: {layer: Layer}) {
  return isOnlineLayer(layer) ? <ServerSection layer={layer} /> : null;
}
