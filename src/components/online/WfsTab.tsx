import type {OpenDataTabProps} from '../openData/OpenDataTab';
import {ServiceTab} from './ServiceTab';

export function WfsTab({onDone}: OpenDataTabProps) {
  return <ServiceTab type="wfs" onDone={onDone} />;
}
