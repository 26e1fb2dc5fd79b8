import {mkdirSync} from 'node:fs';
import path from 'node:path';
import type {AppServices} from '../../src/services/AppServices';
import {createFakeGeocoder} from '../geocoder.fake';
import {
  createSimulatedBackButton,
  createSimulatedClipboard,
  createSimulatedLocation,
  createSimulatedNetwork,
  type SimulatedLocation,
  type SimulatedNetwork,
} from '../simulatedDevice';
import {createNodeDatabase, type NodeDatabaseService} from './nodeDatabase';
import {createNodeDocumentPicker, type NodeDocumentPicker} from './nodeDocumentPicker';
import {createNodeFileSystem} from './nodeFileSystem';
import {createNodeSecretStore, createNodeSettingsStorage} from './nodeKeyValueStores';
import {
  createFileExporter,
  createNodePdfExporter,
  createNodeShareSheet,
  type NodeShareSheet,
} from './nodeOutput';

export interface NodeServices extends Omit<AppServices, 'WebView' | 'BaseMap'> {
  database: NodeDatabaseService;
  documentPicker: NodeDocumentPicker;
  location: SimulatedLocation;
  network: SimulatedNetwork;
  share: NodeShareSheet;
}

export interface NodeServicesOptions {
  /** The result of `buildEngine`. */
  engineDirectory: string;
  /**
   * Holds what a phone keeps outside the app's files: secrets, settings, saved and shared files.
   * Defaults to `<dataDirectory>-system`.
   */
  systemDirectory?: string;
  /** Defaults to `en-US`. */
  locale?: string;
}

/** Creates stand-ins for every service but the views. It creates `dataDirectory` when absent. */
export function createNodeServices(
  dataDirectory: string,
  {
    engineDirectory,
    systemDirectory = `${path.resolve(dataDirectory)}-system`,
    locale = 'en-US',
  }: NodeServicesOptions,
): NodeServices {
  mkdirSync(dataDirectory, {recursive: true});
  const files = createNodeFileSystem(dataDirectory, engineDirectory);
  const exportFile = createFileExporter(files, path.join(systemDirectory, 'exported'));

  return {
    database: createNodeDatabase(dataDirectory),
    files,
    documentPicker: createNodeDocumentPicker(exportFile),
    secrets: createNodeSecretStore(path.join(systemDirectory, 'secrets.json')),
    settings: createNodeSettingsStorage(path.join(systemDirectory, 'settings.json'), locale),
    location: createSimulatedLocation(),
    network: createSimulatedNetwork(),
    clipboard: createSimulatedClipboard(),
    backButton: createSimulatedBackButton(),
    geocoder: createFakeGeocoder(),
    pdf: createNodePdfExporter(files),
    share: createNodeShareSheet(exportFile),
  };
}
