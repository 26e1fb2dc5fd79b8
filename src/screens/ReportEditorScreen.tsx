import {useTranslation} from 'react-i18next';
import {ErrorCard, LoadingView, Screen} from '../components/controls';
import {ReportWorkbench} from '../components/reports/ReportWorkbench';
import {useReports} from '../components/reports/useReports';
import type {ScreenProps} from '../navigation/routes';

export function ReportEditorScreen({route, navigation}: ScreenProps<'ReportEditor'>) {
  const {t} = useTranslation('reports');
  const {reports, error, retry} = useReports();
  const report = reports?.find(({id}) => id === route.params.reportId);
  if (report) {
    return <ReportWorkbench report={report} onDelete={() => navigation.goBack()} />;
  }
  return (
    <Screen title={t('title')}>
      {error ? <ErrorCard error={error} onRetry={retry} /> : !reports && <LoadingView />}
    </Screen>
  );
}
