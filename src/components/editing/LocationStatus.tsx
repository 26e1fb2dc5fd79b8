import {useTranslation} from 'react-i18next';
import {useStore} from '../../stores/context/useStore';
import {isPoorFix, locationStore} from '../../stores/editing/locationStore';
import {Tag} from '../controls';
import {describeFix, useClock} from './useLocation';

function FixTag() {
  const {t} = useTranslation('editing');
  const fix = useStore(locationStore, state => state.fix);
  const now = useClock();
  return fix ? (
    <Tag
      label={t('location.status', describeFix(fix, now))}
      tone={isPoorFix(fix, now) ? 'warning' : 'success'}
    />
  ) : (
    <Tag label={t('location.searching')} tone="info" />
  );
}

/** The accuracy and age of the location, while it is watched. */
export function LocationStatus() {
  const isWatching = useStore(locationStore, state => state.isWatching);
  return isWatching ? <FixTag /> : null;
}
