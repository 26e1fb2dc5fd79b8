import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {SettingsStorage} from '../services/device';

const SETTINGS_KEY = 'settings';

export const preferences = createAsyncStorage('preferences');

export const settingsStorage: SettingsStorage = {
  read: () => preferences.getItem(SETTINGS_KEY),
  write: json => preferences.setItem(SETTINGS_KEY, json),
  getSystemLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
};
