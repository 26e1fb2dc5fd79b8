import Cloud from 'lucide-react-native/icons/cloud';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {OnlineFeatureLayer} from '../../model/onlineLayer';
import {Banner, ErrorCard, LoadingView, ScreenBody} from '../controls';
import {usePagesLayer} from '../online/usePagesLayer';
import {LayerTable} from './LayerTable';

/** The loaded rows of a WFS or database layer, under a banner that says which they are. */
export function OnlineTable({layer}: {layer: OnlineFeatureLayer}) {
  const {t} = useTranslation('online');
  const [loadsWholeLayer, setLoadsWholeLayer] = useState(false);
  const {value, error, isCurrent, retry} = usePagesLayer(layer, loadsWholeLayer);
  if (!isCurrent) {
    return <LoadingView />;
  }
  if (!value) {
    return (
      <ScreenBody>
        <ErrorCard error={error} onRetry={retry} />
      </ScreenBody>
    );
  }
  const loadAllAction = {label: t('table.loadAll'), onPress: () => setLoadsWholeLayer(true)};
  return (
    <>
      <Banner
        tone={value.extent === 'truncated' ? 'warning' : 'info'}
        icon={Cloud}
        message={t(`table.extents.${value.extent}`)}
        action={value.extent === 'view' ? loadAllAction : undefined}
      />
      <LayerTable active layer={value.layer} featurePages={value.featurePages} />
    </>
  );
}
