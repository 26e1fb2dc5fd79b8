import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {Report} from '../../model/reports/report';
import {useWorkspaceContext} from '../../stores/context/useStore';
import type {Destination} from '../../stores/export/deliverFile';
import {exportReport} from '../../stores/reports/exportReport';
import {useAsyncAction, useDialogs, useToast} from '../controls';

/** Exports `report`, asking first if something would be missing. Leaving the screen cancels. */
export function useReportExport(report: Report) {
  const {t} = useTranslation('reports');
  const context = useWorkspaceContext();
  const dialogs = useDialogs();
  const toast = useToast();
  const action = useAsyncAction(async ({signal}, destination: Destination) => {
    const confirmProblems = (problems: string[]) =>
      dialogs.confirm({
        title: t('problems.title'),
        message: problems.join('\n\n'),
        confirmLabel: t('problems.exportAnyway'),
      });
    const isDelivered = await exportReport(context, report, {destination, confirmProblems, signal});
    if (isDelivered && destination === 'save') {
      toast.show({message: t('pdfSaved')});
    }
  });
  const cancel = useRef(action.cancel).current;
  useEffect(() => cancel, [cancel]);
  return action;
}
