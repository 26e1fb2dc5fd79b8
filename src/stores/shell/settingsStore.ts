import {i18n, type Language} from '../../i18n';
import type {PickedDirectory} from '../../services/documentPicker';
import {defineAppStore} from '../context';

/** The tabs of the Open Data sheet. */
export const SOURCE_TYPES = ['file', 'database', 'wms', 'wfs', 'tiles'] as const;

export type SourceType = (typeof SOURCE_TYPES)[number];

export interface Settings {
  language: Language;
  units: 'm' | 'km';
  coordinateFormat: 'dd' | 'dms';
  defaultDirectories: Partial<Record<SourceType, PickedDirectory>>;
}

interface SettingsState extends Settings {
  load(): Promise<void>;
  /** The change shows once it has been stored. */
  update(patch: Partial<Settings>): Promise<void>;
  /** Opens the system's directory picker. Cancelling it changes nothing. */
  pickDefaultDirectory(sourceType: SourceType): Promise<void>;
  clearDefaultDirectory(sourceType: SourceType): Promise<void>;
}

export const settingsStore = defineAppStore<SettingsState>(({services}, set, get) => {
  let settings: Settings = {
    language: /^ru\b/i.test(services.settings.getSystemLocale()) ? 'ru' : 'en',
    units: 'm',
    coordinateFormat: 'dd',
    defaultDirectories: {},
  };
  let lastWrite: Promise<unknown> = Promise.resolve();

  async function applySettings(nextSettings: Settings): Promise<void> {
    settings = nextSettings;
    await i18n.changeLanguage(settings.language);
    set(settings);
  }

  function setDefaultDirectory(sourceType: SourceType, directory: PickedDirectory | undefined) {
    return get().update({
      defaultDirectories: {...settings.defaultDirectories, [sourceType]: directory},
    });
  }

  return {
    ...settings,

    async load() {
      await applySettings(settings);
      const json = await services.settings.read();
      await applySettings({...settings, ...JSON.parse(json ?? '{}')});
    },

    update(patch) {
      const write = lastWrite.then(async () => {
        const nextSettings = {...settings, ...patch};
        await services.settings.write(JSON.stringify(nextSettings));
        await applySettings(nextSettings);
      });
      lastWrite = Promise.allSettled([write]);
      return write;
    },

    async pickDefaultDirectory(sourceType) {
      const directory = await services.documentPicker.pickDirectory();
      if (directory) {
        await setDefaultDirectory(sourceType, directory);
      }
    },

    clearDefaultDirectory: sourceType => setDefaultDirectory(sourceType, undefined),
  };
});
