import FolderOpen from 'lucide-react-native/icons/folder-open';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../stores/context/useStore';
import {layoutStore} from '../../stores/shell/layoutStore';
import {settingsStore, SOURCE_TYPES, type SourceType} from '../../stores/shell/settingsStore';
import {importStore} from '../../stores/workspace/importStore';
import {SegmentedTabs, Sheet, useIsCramped} from '../controls';
import {DatabaseTab} from '../online/DatabaseTab';
import {TilesTab} from '../online/TilesTab';
import {WfsTab} from '../online/WfsTab';
import {WmsTab} from '../online/WmsTab';
import {FileTab} from './FileTab';
import type {OpenDataTabProps} from './OpenDataTab';

function TabContent({tab, onDone}: OpenDataTabProps & {tab: SourceType}) {
  const Tab = {file: FileTab, database: DatabaseTab, wms: WmsTab, wfs: WfsTab, tiles: TilesTab}[
    tab
  ];
  return <Tab onDone={onDone} />;
}

/** The one dialog for all sources. It comes back by itself when an import has a question. */
export function OpenDataSheet() {
  const {t} = useTranslation('shell');
  const {openDataTab, openDataSheet, closeDataSheet} = useStore(layoutStore, state => state);
  const hasQuestion = useStore(importStore, state => state.question !== null);
  const cancelImport = useStore(importStore, state => state.cancel);
  const clearFailures = useStore(importStore, state => state.clearFailures);
  const isCramped = useIsCramped();
  const tab = hasQuestion ? 'file' : openDataTab;
  const directory = useStore(settingsStore, state => tab && state.defaultDirectories[tab]);
  if (!tab) {
    return null;
  }

  function closeSheet() {
    if (hasQuestion) {
      cancelImport();
    }
    clearFailures();
    closeDataSheet();
  }

  return (
    <Sheet
      icon={FolderOpen}
      title={t('openData.title')}
      subtitle={
        directory
          ? t('openData.defaultDirectory', {name: directory.name})
          : t('openData.noDefaultDirectory')
      }
      scroll={false}
      onClose={closeSheet}
      top={
        !hasQuestion &&
        !isCramped && (
          <SegmentedTabs
            label={t('openData.title')}
            options={SOURCE_TYPES.map(value => ({value, label: t(`openData.tabs.${value}`)}))}
            value={tab}
            onChange={openDataSheet}
          />
        )
      }
    >
      <TabContent tab={tab} onDone={closeSheet} />
    </Sheet>
  );
}
