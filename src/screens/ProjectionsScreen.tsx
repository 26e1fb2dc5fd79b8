import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  IconButton,
  ProgressCard,
  Screen,
  useAsyncAction,
  useToast,
} from '../components/controls';
import {ImportReportSheet} from '../components/projections/ImportReportSheet';
import {NewProjectionSheet} from '../components/projections/NewProjectionSheet';
import {ProjectionBrowser} from '../components/projections/ProjectionBrowser';
import {ProjectionDetailsSheet} from '../components/projections/ProjectionDetailsSheet';
import type {ProjectionEntry} from '../model/projections/projectionsFile';
import type {ProjectionImport} from '../model/protocol/projections';
import {useStore} from '../stores/context/useStore';
import {projectionsStore, USER_CATEGORY} from '../stores/projections/projectionsStore';
import {theme} from '../theme';

type OpenSheet =
  | {type: 'details'; entry: ProjectionEntry}
  | {type: 'new'; definition: string}
  | {type: 'report'; report: ProjectionImport};

export function ProjectionsScreen() {
  const {t} = useTranslation('projections');
  const toast = useToast();
  const importFile = useStore(projectionsStore, state => state.importFile);
  const count = useStore(projectionsStore, ({categories, userEntries}) =>
    categories?.reduce((sum, category) => sum + category.count, userEntries.length),
  );
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  // Each addition reopens the browser at the user's own projections.
  const [additionCount, setAdditionCount] = useState(0);
  const closeSheet = () => setSheet(null);

  function showAddition(message: string) {
    closeSheet();
    setAdditionCount(additionCount + 1);
    toast.show({message});
  }

  const importing = useAsyncAction(async () => {
    const report = await importFile().catch(toast.showError);
    if (report && report.skippedLines.length > 0) {
      setAdditionCount(additionCount + 1);
      setSheet({type: 'report', report});
    } else if (report) {
      showAddition(t('import.added', {count: report.entries.length}));
    }
  });

  return (
    <Screen
      title={t('title')}
      subtitle={count === undefined ? undefined : t('count', {count})}
      actions={
        <IconButton
          icon={FileInput}
          label={t('import.action')}
          disabled={importing.working}
          onPress={importing.run}
        />
      }
      scroll={false}
      footer={
        <Button
          label={t('create.title')}
          icon={Plus}
          grow
          onPress={() => setSheet({type: 'new', definition: ''})}
        />
      }
    >
      <View style={styles.progress}>
        <ProgressCard working={importing.working} label={t('import.working')} />
      </View>
      <ProjectionBrowser
        key={additionCount}
        initialCategory={
          additionCount > 0 ? {name: USER_CATEGORY, title: t('userCategory')} : undefined
        }
        onSelect={entry => setSheet({type: 'details', entry})}
      />
      {sheet?.type === 'details' && (
        <ProjectionDetailsSheet
          entry={sheet.entry}
          onDuplicate={definition => setSheet({type: 'new', definition})}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'new' && (
        <NewProjectionSheet
          initialDefinition={sheet.definition}
          onAdded={name => showAddition(t('create.added', {name}))}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'report' && <ImportReportSheet report={sheet.report} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm},
});
