import {useTranslation} from 'react-i18next';
import {getUniqueName, isSameName} from '../../model/uniqueName';
import {useStore} from '../../stores/context/useStore';
import type {QueryRows} from '../../stores/sql/queryTarget';
import {sqlStore} from '../../stores/sql/sqlStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {useDialogs, useToast} from '../controls';
import {useShowMap} from '../layout/useShowMap';

export function useResultActions(rows: QueryRows) {
  const {t} = useTranslation('sql');
  const {t: tCommon} = useTranslation();
  const dialogs = useDialogs();
  const toast = useToast();
  const showMap = useShowMap();
  const layerNames = useStore(workspaceStore, state => state.layers).map(layer => layer.name);
  const saveAsLayer = useStore(sqlStore, state => state.saveAsLayer);
  const selectFeatures = useStore(sqlStore, state => state.selectFeatures);

  async function promptForLayer(): Promise<void> {
    const name = await dialogs.prompt({
      title: t('saveAsLayer'),
      message: rows.crs ? undefined : t('withoutGeometry'),
      label: t('layerName'),
      confirmLabel: tCommon('save'),
      initialValue: getUniqueName(t('defaultLayerName'), layerNames),
      validate: text => (layerNames.some(taken => isSameName(taken, text)) ? t('nameTaken') : null),
      onSubmit: text => saveAsLayer(rows, text),
    });
    if (name !== null) {
      const action = rows.crs ? {label: t('showMap'), onPress: () => showMap()} : undefined;
      toast.show({message: t('layerAdded', {name}), action});
    }
  }

  return {
    saveAsLayer: promptForLayer,
    selectOnMap: () => selectFeatures(rows).then(() => showMap(), toast.showError),
  };
}
