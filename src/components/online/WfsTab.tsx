import type {OpenDataTabProps} from '../openData/OpenDataTab';

/** A tab of the Open Data sheet. Its root is `OpenDataTabBody`. */
export function WfsTab(_props: OpenDataTabProps) {
  return null;
}
