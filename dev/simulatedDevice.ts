import type {
  BackButton,
  Clipboard,
  LocationFix,
  LocationPermission,
  LocationService,
  NetworkStatus,
} from '../src/services/device';

export interface SimulatedNetwork extends NetworkStatus {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export type SimulatedPosition = Omit<LocationFix, 'timestamp'>;

export interface SimulatedLocation extends LocationService {
  /** Sets the current permission. A request turns `undetermined` into `granted`. */
  setPermission(permission: LocationPermission): void;
  /** Reports `position` to every watcher; null reports that no fix is available. */
  setPosition(position: SimulatedPosition | null): void;
}

/** The centre of the town in `dev/sample-data`. */
const DEFAULT_POSITION: SimulatedPosition = {longitude: 38.75, latitude: 55.1, accuracyMeters: 12};

export function createSimulatedNetwork(): SimulatedNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(isOnline));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
  };
}

export function createSimulatedLocation(): SimulatedLocation {
  const watchers = new Set<() => void>();
  let permission: LocationPermission = 'undetermined';
  let position: SimulatedPosition | null = DEFAULT_POSITION;

  return {
    setPermission(value) {
      permission = value;
    },
    setPosition(value) {
      position = value;
      watchers.forEach(notifyWatcher => notifyWatcher());
    },
    getPermission: async () => permission,
    async requestPermission() {
      permission = permission === 'denied' ? 'denied' : 'granted';
      return permission;
    },
    watchPosition(onFix, onError) {
      function notifyWatcher() {
        if (permission !== 'granted') {
          onError(new Error('Location permission not granted'));
        } else if (position) {
          onFix({...position, timestamp: Date.now()});
        } else {
          onError(new Error('No location provider available'));
        }
      }
      watchers.add(notifyWatcher);
      const firstFixTimer = setTimeout(notifyWatcher, 0);
      return () => {
        clearTimeout(firstFixTimer);
        watchers.delete(notifyWatcher);
      };
    },
  };
}

export function createSimulatedClipboard(): Clipboard {
  let text = '';
  return {
    getText: async () => text,
    setText(value) {
      text = value;
    },
  };
}

export interface SimulatedBackButton extends BackButton {
  press(): void;
}

export function createSimulatedBackButton(): SimulatedBackButton {
  const handlers = new Set<() => boolean>();
  return {
    press() {
      [...handlers].reverse().some(handler => handler());
    },
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
