export interface SecretStore {
  get(secretRef: string): Promise<string | null>;
  set(secretRef: string, secret: string): Promise<void>;
  remove(secretRef: string): Promise<void>;
}

export interface SettingsStorage {
  read(): Promise<string | null>;
  write(json: string): Promise<void>;
  /** BCP 47 tag of the system language, such as `ru-RU`. */
  getSystemLocale(): string;
}

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationFix {
  longitude: number;
  latitude: number;
  accuracyMeters: number;
  /** Milliseconds since the epoch. */
  timestamp: number;
}

export interface LocationService {
  /** Never prompts the user. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Returns the function that stops watching. */
  watchPosition(onFix: (fix: LocationFix) => void, onError: (error: Error) => void): () => void;
}

export interface NetworkStatus {
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

/** Android's system Back button. */
export interface BackButton {
  /**
   * The newest handler runs first; returning true consumes the press. Returns the function that
   * unsubscribes.
   */
  subscribe(handler: () => boolean): () => void;
}
