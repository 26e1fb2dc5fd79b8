import {useIsTablet} from '../components/controls';
import {PhoneLayout} from '../components/layout/PhoneLayout';
import {TabletLayout} from '../components/layout/TabletLayout';
import {OpenDataSheet} from '../components/openData/OpenDataSheet';

export function WorkspaceScreen() {
  return (
    <>
      {useIsTablet() ? <TabletLayout /> : <PhoneLayout />}
      <OpenDataSheet />
    </>
  );
}
