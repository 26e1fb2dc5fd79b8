import {AppError, createCancellation, getErrorMessage} from '../../model/errors/AppError';
import type {LocationFix, LocationPermission} from '../../services/device';
import {defineAppStore} from '../context';

const MAX_GOOD_ACCURACY_METERS = 10;
const MAX_GOOD_AGE_MS = 30_000;

interface LocationState {
  permission: LocationPermission;
  isWatching: boolean;
  /** The latest fix while watching. */
  fix: LocationFix | null;
  refreshPermission(): Promise<void>;
  /**
   * Starts watching, asking for permission if needed, and resolves to the latest or the first fix.
   * Rejects with `locationUnavailable`, or with a cancellation after `stop`.
   */
  locate(): Promise<LocationFix>;
  stop(): void;
}

/** A poor fix becomes a vertex only after the user has agreed. */
export function isPoorFix({accuracyMeters, timestamp}: LocationFix, now: number): boolean {
  return accuracyMeters > MAX_GOOD_ACCURACY_METERS || now - timestamp > MAX_GOOD_AGE_MS;
}

function createUnavailableError(cause: string): AppError {
  return new AppError('locationUnavailable', `no location fix: cause=${cause}`);
}

export const locationStore = defineAppStore<LocationState>(({services}, set, get) => {
  const {location} = services;
  let firstFix: Promise<LocationFix> | null = null;
  let stopWatching: ((reason: AppError) => void) | null = null;

  function stopLocation(reason: AppError): void {
    stopWatching?.(reason);
    stopWatching = null;
    firstFix = null;
    set({isWatching: false, fix: null});
  }

  function watchLocation(): Promise<LocationFix> {
    set({isWatching: true});
    return new Promise((resolve, reject) => {
      const unsubscribe = location.watchPosition(
        fix => {
          set({fix});
          resolve(fix);
        },
        // After the first fix, a lost signal shows as the growing age of the last one.
        error => !get().fix && stopLocation(createUnavailableError(getErrorMessage(error))),
      );
      stopWatching = reason => {
        unsubscribe();
        reject(reason);
      };
    });
  }

  return {
    permission: 'undetermined',
    isWatching: false,
    fix: null,

    refreshPermission: async () => set({permission: await location.getPermission()}),

    async locate() {
      if (get().permission !== 'granted') {
        set({permission: await location.requestPermission()});
      }
      if (get().permission !== 'granted') {
        throw createUnavailableError(`permission is ${get().permission}`);
      }
      firstFix ??= watchLocation();
      return get().fix ?? firstFix;
    },

    stop: () => stopLocation(createCancellation()),
  };
});
