import {useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import {getMeasurer} from '../../model/measure/measurer';
import {WGS84, type Crs} from '../../model/projections/crs';
import {createTransformer} from '../../model/projections/transform';
import type {LocationFix} from '../../services/device';
import {i18n} from '../../i18n';
import {useAppContext, useStore} from '../../stores/context/useStore';
import {locationStore} from '../../stores/editing/locationStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import type {MapLocation} from './canvas/LocationMark';
import {formatLength} from './measureText';

const MILLISECONDS_PER_SECOND = 1000;
const SECONDS_PER_MINUTE = 60;

/** False when permission is denied, and on a NonEarth map. */
export function useIsLocationOffered(): boolean {
  const isDenied = useStore(locationStore, state => state.permission === 'denied');
  const isOnEarth = useStore(workspaceStore, state => state.mapProjection?.crs.kind !== 'nonEarth');
  return isOnEarth && !isDenied;
}

function toMapLocation(fix: LocationFix, crs: Crs): MapLocation | null {
  const position = createTransformer(WGS84, crs).transformPoint(fix.longitude, fix.latitude);
  if (!position.every(Number.isFinite)) {
    return null;
  }
  const metersPerUnit = getMeasurer(crs).getGroundMetersPerUnit(position).y;
  return {position, accuracyRadius: fix.accuracyMeters / metersPerUnit};
}

/** Returns the user's place on the map while it is watched. Watching stops with the map. */
export function useMapLocation(crs: Crs | undefined): MapLocation | null {
  const {reportError} = useAppContext();
  const {fix, refreshPermission, stop} = useStore(locationStore, state => state);

  useEffect(() => {
    const reloadPermission = () => refreshPermission().catch(reportError);
    reloadPermission();
    // The permission may have been changed in the system's settings.
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && reloadPermission(),
    );
    return () => {
      subscription.remove();
      stop();
    };
  }, [refreshPermission, stop, reportError]);

  return useMemo(
    () => (fix && crs && crs.kind !== 'nonEarth' ? toMapLocation(fix, crs) : null),
    [fix, crs],
  );
}

export function describeFix({accuracyMeters, timestamp}: LocationFix, now: number) {
  const seconds = Math.max(0, Math.round((now - timestamp) / MILLISECONDS_PER_SECOND));
  const age =
    seconds < SECONDS_PER_MINUTE
      ? i18n.t('location.seconds', {ns: 'editing', count: seconds})
      : i18n.t('location.minutes', {
          ns: 'editing',
          count: Math.floor(seconds / SECONDS_PER_MINUTE),
        });
  return {accuracy: formatLength(Number(accuracyMeters.toPrecision(2)), 'm'), age};
}

/** Returns the current time, anew every second. */
export function useClock(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MILLISECONDS_PER_SECOND);
    return () => clearInterval(timer);
  }, []);
  return now;
}
