import type {DatabaseService} from './database';
import type {
  BackButton,
  Clipboard,
  LocationService,
  NetworkStatus,
  SecretStore,
  SettingsStorage,
} from './device';
import type {DocumentPicker} from './documentPicker';
import type {FileSystem} from './fileSystem';
import type {Geocoder} from './geocoder';
import type {PdfExporter, ShareSheet} from './output';
import type {BaseMapComponent, WebViewComponent} from './views';

/** Everything that the app needs from the platform. The entry point passes it to `App`. */
export interface AppServices {
  database: DatabaseService;
  files: FileSystem;
  documentPicker: DocumentPicker;
  secrets: SecretStore;
  settings: SettingsStorage;
  location: LocationService;
  network: NetworkStatus;
  clipboard: Clipboard;
  backButton: BackButton;
  geocoder: Geocoder;
  pdf: PdfExporter;
  share: ShareSheet;
  WebView: WebViewComponent;
  /** Null when the build has no Google Maps key. */
  BaseMap: BaseMapComponent | null;
}
