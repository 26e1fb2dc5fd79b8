import type {MapView} from '../../../src/model/workspace';
import {mapViewStore} from '../../../src/stores/map/mapViewStore';
import {defineAction} from '../defineAction';

/** Returns the view and the size of the open workspace's map. */
export const getMapView = defineAction('getMapView', context => {
  const {view, size} = context.getState(mapViewStore);
  if (!view || !size) {
    throw new Error('the map is not shown');
  }
  return {...view, ...size};
});

export const setMapView = defineAction('setMapView', (context, view: Partial<MapView>) => {
  const {view: currentView, setView} = context.getState(mapViewStore);
  setView({...currentView!, ...view});
});
