import {EMPTY_DISPLAY_LIST} from '../../../model/displayList';
import type {OnlineLayer} from '../../../model/onlineLayer';
import type {LayerRenderer} from './LayerRenderer';

export const onlineRenderer: LayerRenderer<OnlineLayer> = {
  queue: null,
  listDependencies: layer => [layer],
  render: async () => EMPTY_DISPLAY_LIST,
};
