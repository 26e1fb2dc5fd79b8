import Plus from 'lucide-react-native/icons/plus';
import Table from 'lucide-react-native/icons/table-2';
import {useTranslation} from 'react-i18next';
import {isVectorLayer} from '../../model/layer';
import {useStore} from '../../stores/context/useStore';
import {layoutStore} from '../../stores/shell/layoutStore';
import {EmptyState, ScreenBody, useIsTablet} from '../controls';
import {LayerTable} from './LayerTable';
import {OnlineTable} from './OnlineTable';
import {useTableLayer} from './useTableLayer';

/** The attribute table. It fills its parent, and asks the engine for rows only while `active`. */
export function TablePanel({active}: {active: boolean}) {
  const {t} = useTranslation(['table', 'shell']);
  const layer = useTableLayer();
  const openDataSheet = useStore(layoutStore, state => state.openDataSheet);
  const isTablet = useIsTablet();
  if (layer) {
    return isVectorLayer(layer) ? (
      <LayerTable key={layer.id} layer={layer} active={active} />
    ) : (
      active && <OnlineTable key={layer.id} layer={layer} />
    );
  }
  return (
    <ScreenBody>
      <EmptyState
        icon={Table}
        title={t('noLayers.title')}
        message={t('noLayers.message')}
        action={{
          // A tablet's empty map shows the same button.
          variant: isTablet ? 'secondary' : 'primary',
          icon: Plus,
          label: t('shell:layers.addData'),
          onPress: openDataSheet,
        }}
      />
    </ScreenBody>
  );
}
