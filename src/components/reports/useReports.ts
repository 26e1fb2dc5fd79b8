import {useEffect, useRef} from 'react';
import {useStore} from '../../stores/context/useStore';
import {reportStore} from '../../stores/reports/reportStore';
import {useAsyncAction} from '../controls';

/** Loads the workspace's reports. They are null until then, and after a failure. */
export function useReports() {
  const {reports, load} = useStore(reportStore, state => state);
  const {run, error} = useAsyncAction(load);
  const loadOnce = useRef(run).current;
  useEffect(() => {
    loadOnce();
  }, [loadOnce]);
  return {reports, error, retry: run};
}
