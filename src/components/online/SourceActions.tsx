import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SourceDefinition} from '../../model/online/sourceDefinition';
import {useStore} from '../../stores/context/useStore';
import {sourceStore} from '../../stores/online/sourceStore';
import {ActionMenu, IconButton, ListRow, useToast, type MenuAction} from '../controls';

/** The button of a source's row. Its menu saves the definition as a file, then offers `actions`. */
export function SourceMenuButton({
  definition,
  actions,
}: {
  definition: SourceDefinition;
  actions: MenuAction[];
}) {
  const {t} = useTranslation(['online', 'common']);
  const toast = useToast();
  const saveDefinitionFile = useStore(sourceStore, state => state.saveDefinitionFile);
  const [isOpen, setOpen] = useState(false);

  async function saveFile() {
    if (await saveDefinitionFile(definition)) {
      toast.show({message: t('common:saved')});
    }
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('common:actionsFor', {name: definition.name})}
        variant="plain"
        color="textTertiary"
        onPress={() => setOpen(true)}
      />
      <ActionMenu
        visible={isOpen}
        title={definition.name}
        onClose={() => setOpen(false)}
        actions={[
          {
            icon: FileOutput,
            label: t('sources.saveFile'),
            description: t('sources.saveFileHint'),
            onPress: () => saveFile().catch(toast.showError),
          },
          ...actions,
        ]}
      />
    </>
  );
}

interface OpenDefinitionRowProps {
  type: SourceDefinition['type'];
  onOpen(definition: SourceDefinition): unknown;
}

/** Opens a definition file with the system picker, which starts in the tab's default directory. */
export function OpenDefinitionRow({type, onOpen}: OpenDefinitionRowProps) {
  const {t} = useTranslation('online');
  const toast = useToast();
  const openDefinitionFile = useStore(sourceStore, state => state.openDefinitionFile);
  const openFile = () =>
    openDefinitionFile(type)
      .then(definition => definition && onOpen(definition))
      .catch(toast.showError);
  return <ListRow icon={FileInput} title={t('sources.openFile')} onPress={openFile} />;
}
