import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import type {Script} from '../../model/scripts/script';
import {isSameName} from '../../model/uniqueName';
import {useStore} from '../../stores/context/useStore';
import {scriptListStore} from '../../stores/scripts/scriptListStore';
import {ActionMenu, useDialogs, useToast} from '../controls';

interface ScriptMenuProps {
  script: Script;
  onClose(): void;
  onDelete?(): void;
}

export function ScriptMenu({script, onClose, onDelete}: ScriptMenuProps) {
  const {t} = useTranslation('scripts');
  const {t: tCommon} = useTranslation();
  const dialogs = useDialogs();
  const toast = useToast();
  const {scripts, update, remove, share} = useStore(scriptListStore, state => state);

  function renameScript(): void {
    dialogs.prompt({
      title: tCommon('rename'),
      label: tCommon('name'),
      confirmLabel: tCommon('save'),
      initialValue: script.name,
      validate: name =>
        scripts?.some(other => other.id !== script.id && isSameName(other.name, name))
          ? t('nameTaken')
          : null,
      onSubmit: name => update(script.id, {name}),
    });
  }

  async function deleteScript(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('deleteTitle', {name: script.name}),
      message: t('deleteMessage'),
      confirmLabel: tCommon('delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await remove(script.id).then(onDelete, toast.showError);
    }
  }

  return (
    <ActionMenu
      title={script.name}
      onClose={onClose}
      actions={[
        {icon: Pencil, label: tCommon('rename'), onPress: renameScript},
        {icon: Share, label: t('share'), onPress: () => share(script).catch(toast.showError)},
        {icon: Trash, label: tCommon('delete'), destructive: true, onPress: deleteScript},
      ]}
    />
  );
}
