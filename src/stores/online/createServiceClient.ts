import {ServiceClient} from '../../online/ServiceClient';
import type {AppContext} from '../context';

export function createServiceClient({engine, services}: AppContext): ServiceClient {
  return new ServiceClient(engine, services.files);
}
