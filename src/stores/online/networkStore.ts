import {defineAppStore} from '../context';

export const networkStore = defineAppStore<{isOnline: boolean}>(({services}, set) => {
  let isOnline = true;
  services.network.subscribe(value => {
    isOnline = value;
    set({isOnline});
  });
  return {isOnline};
});
