import CloudOff from 'lucide-react-native/icons/cloud-off';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {describeError} from '../../i18n';
import {getProblemKind} from '../../model/online/problems';
import {isOnlineLayer} from '../../model/onlineLayer';
import {useAppContext, useStore} from '../../stores/context/useStore';
import {baseMapStore} from '../../stores/online/baseMapStore';
import {getLayerProblem, onlineStatusStore} from '../../stores/online/onlineStatusStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {Banner} from '../controls';
import {useBaseMapState} from './useBaseMapState';

function BaseMapBanner() {
  const {t} = useTranslation(['online', 'common']);
  const {reportError} = useAppContext();
  const state = useBaseMapState();
  const {isBannerDismissed, isKeyBannerDismissed, dismissBanner, update, retry} = useStore(
    baseMapStore,
    all => all,
  );
  if (state === 'noKey' && !isKeyBannerDismissed) {
    const dismissKeyBanner = () => update({isKeyBannerDismissed: true}).catch(reportError);
    return <Banner icon={CloudOff} message={t('banner.baseMap')} onDismiss={dismissKeyBanner} />;
  }
  if ((state === 'offline' || state === 'slow') && !isBannerDismissed) {
    return (
      <Banner
        icon={CloudOff}
        message={t('banner.baseMap')}
        action={state === 'slow' ? {label: t('common:retry'), onPress: retry} : undefined}
        onDismiss={dismissBanner}
      />
    );
  }
  return null;
}

/**
 * Shown under the header of the map and of the layer list. It names one problem, the most severe.
 */
export function OfflineBanner() {
  const {t} = useTranslation(['online', 'common']);
  const layers = useStore(workspaceStore, state => state.layers);
  const status = useStore(onlineStatusStore, state => state);
  const failures = layers
    .filter(layer => layer.visible && isOnlineLayer(layer))
    .flatMap(({id, name}) => {
      const problem = getLayerProblem(status, id);
      return problem ? [{name, problem, kind: getProblemKind(problem)}] : [];
    });
  const [failure] = ['offline', 'error', 'partial'].flatMap(kind =>
    failures.filter(other => other.kind === kind),
  );
  if (!failure) {
    return <BaseMapBanner />;
  }
  const {name, problem, kind} = failure;
  const message = t('banner.layer', {name, reason: describeError(problem).title});
  const retry = {label: t('common:retry'), onPress: status.retry};
  switch (kind) {
    case 'offline':
      return (
        <Banner
          icon={CloudOff}
          message={status.isOnline ? message : t('banner.offline')}
          action={retry}
        />
      );
    case 'error':
      return <Banner tone="error" icon={TriangleAlert} message={message} action={retry} />;
    case 'partial':
      return <Banner icon={ScanSearch} message={message} />;
  }
}
