import {useEffect} from 'react';
import {useIsTablet} from '../components/controls';
import {PhoneLayout} from '../components/layout/PhoneLayout';
import {TabletLayout} from '../components/layout/TabletLayout';
import {OpenDataSheet} from '../components/openData/OpenDataSheet';
import {useStore} from '../stores/context/useStore';
import {tableStore} from '../stores/table/tableStore';

/** Leaves the processor to the map's first frame. */
const TABLE_WORKER_DELAY_MS = 3000;

export function WorkspaceScreen() {
  const startTableWorker = useStore(tableStore, state => state.startWorker);
  useEffect(() => {
    const timer = setTimeout(startTableWorker, TABLE_WORKER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [startTableWorker]);

  return (
    <>
      {useIsTablet() ? <TabletLayout /> : <PhoneLayout />}
      <OpenDataSheet />
    </>
  );
}
