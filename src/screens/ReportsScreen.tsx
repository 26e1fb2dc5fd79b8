import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorCard,
  IconButton,
  ListGroup,
  ListRow,
  LoadingView,
  Screen,
} from '../components/controls';
import {NewReportSheet} from '../components/reports/NewReportSheet';
import {PageThumbnail} from '../components/reports/PageThumbnail';
import {ReportMenu} from '../components/reports/ReportMenu';
import {useReports} from '../components/reports/useReports';
import {formatRelativeDate} from '../i18n';
import type {Report} from '../model/reports/report';
import {getUniqueName} from '../model/uniqueName';
import type {ScreenProps} from '../navigation/routes';
import {useStore, useWorkspaceContext} from '../stores/context/useStore';
import {workspaceListStore} from '../stores/workspace/workspaceListStore';

export function ReportsScreen({navigation}: ScreenProps<'Reports'>) {
  const {t} = useTranslation('reports');
  const {t: tCommon} = useTranslation();
  const {workspaceId} = useWorkspaceContext();
  const workspaceName = useStore(
    workspaceListStore,
    state => state.workspaces?.find(({id}) => id === workspaceId)?.name ?? '',
  );
  const {reports, error, retry} = useReports();
  const [isCreating, setCreating] = useState(false);
  const [menuReport, setMenuReport] = useState<Report | null>(null);

  const openReport = (reportId: string) => navigation.navigate('ReportEditor', {reportId});
  const newReport = {icon: Plus, label: t('new'), onPress: () => setCreating(true)};
  const newestFirst = [...(reports ?? [])].reverse();
  return (
    <Screen
      title={t('title')}
      subtitle={workspaceName}
      footer={newestFirst.length > 0 && <Button grow {...newReport} />}
    >
      {error ? <ErrorCard error={error} onRetry={retry} /> : !reports && <LoadingView />}
      {reports?.length === 0 && (
        <EmptyState
          icon={FileText}
          title={t('empty.title')}
          message={t('empty.message')}
          action={newReport}
        />
      )}
      <ListGroup>
        {newestFirst.map(report => (
          <ListRow
            key={report.id}
            leading={<PageThumbnail report={report} />}
            title={report.name}
            subtitle={[
              report.pageSize,
              t(`orientations.${report.orientation}`),
              formatRelativeDate(report.updatedAt),
            ].join(' · ')}
            trailing={
              <IconButton
                variant="plain"
                icon={Ellipsis}
                label={tCommon('actionsFor', {name: report.name})}
                onPress={() => setMenuReport(report)}
              />
            }
            onPress={() => openReport(report.id)}
            onLongPress={() => setMenuReport(report)}
          />
        ))}
      </ListGroup>
      {isCreating && (
        <NewReportSheet
          defaultName={getUniqueName(
            workspaceName,
            newestFirst.map(({name}) => name),
          )}
          onCreate={openReport}
          onClose={() => setCreating(false)}
        />
      )}
      {menuReport && <ReportMenu report={menuReport} onClose={() => setMenuReport(null)} />}
    </Screen>
  );
}
