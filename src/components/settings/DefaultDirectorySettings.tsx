import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../stores/context/useStore';
import {settingsStore, SOURCE_TYPES} from '../../stores/shell/settingsStore';
import {IconButton, ListGroup, ListRow, useToast} from '../controls';

export function DefaultDirectorySettings() {
  const {t} = useTranslation('shell');
  const toast = useToast();
  const {defaultDirectories, pickDefaultDirectory, clearDefaultDirectory} = useStore(
    settingsStore,
    state => state,
  );
  return (
    <ListGroup title={t('settings.defaultDirectories')} note={t('settings.defaultDirectoriesNote')}>
      {SOURCE_TYPES.map(sourceType => {
        const name = t(`openData.tabs.${sourceType}`);
        const directory = defaultDirectories[sourceType];
        return (
          <ListRow
            key={sourceType}
            title={name}
            value={directory?.name ?? t('settings.notSet')}
            chevron={!directory}
            onPress={() => pickDefaultDirectory(sourceType).catch(toast.showError)}
            trailing={
              directory && (
                <IconButton
                  icon={X}
                  label={t('settings.clearDirectory', {name})}
                  variant="plain"
                  color="textTertiary"
                  onPress={() => clearDefaultDirectory(sourceType).catch(toast.showError)}
                />
              )
            }
          />
        );
      })}
    </ListGroup>
  );
}
