import type {OpenDataTabProps} from '../openData/OpenDataTab';
import {ServiceTab} from './ServiceTab';

export function WmsTab({onDone}: OpenDataTabProps) {
  return <ServiceTab type="wms" onDone={onDone} />;
}
