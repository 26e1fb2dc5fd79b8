import {useTranslation} from 'react-i18next';
import type {Layer} from '../../model/layer';
import {getProblemKind} from '../../model/online/problems';
import {isOnlineLayer} from '../../model/onlineLayer';
import {useStore} from '../../stores/context/useStore';
import {getLayerProblem, onlineStatusStore} from '../../stores/online/onlineStatusStore';
import {Banner, ErrorCard, Tag} from '../controls';
import {formatProblem, getProblemTone} from './problemText';

function useLayerProblem(layer: Layer) {
  return useStore(onlineStatusStore, status =>
    isOnlineLayer(layer) ? getLayerProblem(status, layer.id) : null,
  );
}

/** Renders nothing for a local layer or for one whose server answers. */
export function OnlineLayerTag({layer}: {layer: Layer}) {
  const {t} = useTranslation('online');
  const problem = useLayerProblem(layer);
  if (!problem) {
    return null;
  }
  const state = problem.code === 'accessRefused' ? 'refused' : getProblemKind(problem);
  return <Tag tone={getProblemTone(problem)} label={t(`states.${state}`)} />;
}

/** Explains the tag. */
export function OnlineLayerProblem({layer}: {layer: Layer}) {
  const problem = useLayerProblem(layer);
  const retry = useStore(onlineStatusStore, status => status.retry);
  if (!problem) {
    return null;
  }
  return getProblemTone(problem) === 'error' ? (
    <ErrorCard error={problem} onRetry={retry} />
  ) : (
    <Banner rounded message={formatProblem(problem)} />
  );
}
