import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import type {Report} from '../../model/reports/report';
import {useStore} from '../../stores/context/useStore';
import {reportStore} from '../../stores/reports/reportStore';
import {ActionMenu, useDialogs, useToast, type MenuAction} from '../controls';

interface ReportMenuProps {
  report: Report;
  firstActions?: MenuAction[];
  onClose(): void;
  onDelete?(): void;
}

export function ReportMenu({report, firstActions = [], onClose, onDelete}: ReportMenuProps) {
  const {t} = useTranslation('reports');
  const {t: tCommon} = useTranslation();
  const dialogs = useDialogs();
  const toast = useToast();
  const {save, duplicate, remove} = useStore(reportStore, state => state);

  const renameReport = () =>
    dialogs.prompt({
      title: t('renameTitle'),
      label: tCommon('name'),
      initialValue: report.name,
      confirmLabel: tCommon('save'),
      onSubmit: name => save({...report, name}),
    });

  const duplicateReport = () =>
    duplicate(report).then(
      ({name}) => toast.show({message: t('duplicated', {name})}),
      toast.showError,
    );

  async function deleteReport(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      destructive: true,
      title: t('deleteTitle', {name: report.name}),
      message: t('deleteMessage'),
      confirmLabel: tCommon('delete'),
    });
    if (isConfirmed) {
      await remove(report.id).then(onDelete, toast.showError);
    }
  }

  return (
    <ActionMenu
      title={report.name}
      onClose={onClose}
      actions={[
        ...firstActions,
        {icon: Pencil, label: tCommon('rename'), onPress: renameReport},
        {icon: Copy, label: t('duplicate'), onPress: duplicateReport},
        {icon: Trash, label: tCommon('delete'), destructive: true, onPress: deleteReport},
      ]}
    />
  );
}
