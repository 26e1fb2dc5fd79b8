import type {AppServices} from '../services/AppServices';
import {database} from './database';
import {backButton, clipboard, createNetworkStatus} from './device';
import {documentPicker} from './documentPicker';
import {fileSystem} from './fileSystem';
import {FileWebView} from './FileWebView';
import {GoogleBaseMap} from './GoogleBaseMap';
import {locationService} from './locationService';
import {pdfExporter} from './pdfExporter';
import {secretStore} from './secretStore';
import {settingsStorage} from './settingsStorage';
import {shareSheet} from './shareSheet';

/** The initial properties that `MainActivity` and `AppDelegate` pass to the root component. */
export interface LaunchProperties {
  hasGoogleMapsKey?: boolean;
}

/** The services that the phone's libraries provide: all but the geocoder. */
export function createNativeServices({
  hasGoogleMapsKey,
}: LaunchProperties): Omit<AppServices, 'geocoder'> {
  return {
    database,
    files: fileSystem,
    documentPicker,
    secrets: secretStore,
    settings: settingsStorage,
    location: locationService,
    network: createNetworkStatus(),
    clipboard,
    backButton,
    pdf: pdfExporter,
    share: shareSheet,
    WebView: FileWebView,
    BaseMap: hasGoogleMapsKey ? GoogleBaseMap : null,
  };
}
