import {LICENSES_ASSET_NAME, type BundledLicenses} from '../../model/licenses';
import {serializeError, type SerializedError} from '../../model/errors/AppError';
import {defineAppStore} from '../context';

interface LicenseState {
  licenses: BundledLicenses | null;
  error: SerializedError | null;
  load(): Promise<void>;
}

export const licenseStore = defineAppStore<LicenseState>(({services}, set) => ({
  licenses: null,
  error: null,
  async load() {
    try {
      set({
        licenses: JSON.parse(await services.files.readEngineAsset(LICENSES_ASSET_NAME)),
        error: null,
      });
    } catch (error) {
      set({error: serializeError(error)});
    }
  },
}));
