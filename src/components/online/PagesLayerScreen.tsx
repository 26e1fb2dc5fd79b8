import type {ComponentType} from 'react';
import type {OnlineFeatureLayer} from '../../model/onlineLayer';
import type {PagesLayer} from '../../stores/online/pagesLayer';
import {ErrorCard, LoadingView, Screen} from '../controls';
import {usePagesLayer} from './usePagesLayer';

export interface OnlineEditorProps {
  layer: OnlineFeatureLayer;
  pagesLayer: PagesLayer;
}

interface PagesLayerScreenProps {
  title: string;
  layer: OnlineFeatureLayer;
  Editor: ComponentType<OnlineEditorProps>;
}

/** Shows `Editor` once features have been loaded, which give the fields and geometry kinds. */
export function PagesLayerScreen({title, layer, Editor}: PagesLayerScreenProps) {
  const {value, error, retry} = usePagesLayer(layer);
  if (value) {
    return <Editor layer={layer} pagesLayer={value} />;
  }
  return (
    <Screen title={title} subtitle={layer.name}>
      {error ? <ErrorCard error={error} onRetry={retry} /> : <LoadingView />}
    </Screen>
  );
}
