import type {BaseMapType} from '../../services/views';
import {defineAppStore} from '../context';

const DOCUMENT_KIND = 'baseMap';

interface BaseMapSettings {
  isEnabled: boolean;
  mapType: BaseMapType;
  /** The banner that says that this build has no key. */
  isKeyBannerDismissed: boolean;
}

interface BaseMapState extends BaseMapSettings {
  /** False until the stored settings have been read. */
  isRestored: boolean;
  /** `hidden` while no map view is mounted; `slow` when it has not loaded in time. */
  status: 'hidden' | 'loading' | 'loaded' | 'slow';
  isBannerDismissed: boolean;
  /** A new number remounts the map view. */
  attempt: number;
  update(patch: Partial<BaseMapSettings>): Promise<void>;
  setStatus(status: BaseMapState['status']): void;
  dismissBanner(): void;
  retry(): void;
}

export const baseMapStore = defineAppStore<BaseMapState>(
  ({appDocuments, reportError}, set, get) => {
    let settings: BaseMapSettings = {
      isEnabled: true,
      mapType: 'standard',
      isKeyBannerDismissed: false,
    };

    appDocuments.get<BaseMapSettings>(DOCUMENT_KIND, '').then(storedSettings => {
      settings = {...settings, ...storedSettings};
      set({...settings, isRestored: true});
    }, reportError);

    return {
      ...settings,
      isRestored: false,
      status: 'hidden',
      isBannerDismissed: false,
      attempt: 0,

      async update(patch) {
        settings = {...settings, ...patch};
        await appDocuments.put(DOCUMENT_KIND, '', settings);
        set(settings);
      },

      setStatus: status =>
        set({status, isBannerDismissed: get().isBannerDismissed && status !== 'loaded'}),
      dismissBanner: () => set({isBannerDismissed: true}),
      retry: () => set({attempt: get().attempt + 1}),
    };
  },
);
