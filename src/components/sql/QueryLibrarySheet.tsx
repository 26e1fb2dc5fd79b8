import History from 'lucide-react-native/icons/history';
import Table2 from 'lucide-react-native/icons/table-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatRelativeDate} from '../../i18n';
import {isVectorLayer} from '../../model/layer';
import {createExamples} from '../../model/sql/examples';
import {useStore} from '../../stores/context/useStore';
import {sqlHistoryStore} from '../../stores/sql/sqlHistoryStore';
import {sqlStore} from '../../stores/sql/sqlStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {
  Button,
  EmptyState,
  ListGroup,
  SegmentedTabs,
  Sheet,
  useDialogs,
  useToast,
} from '../controls';
import {CodeRow} from './CodeRow';

export type LibraryTab = 'history' | 'examples';

const TABS: LibraryTab[] = ['history', 'examples'];

/** Past queries and examples. A tap puts one into the editor, where Undo brings back the old text. */
export function QueryLibrarySheet({
  initialTab,
  onClose,
}: {
  initialTab: LibraryTab;
  onClose(): void;
}) {
  const {t} = useTranslation('sql');
  const {t: tCommon} = useTranslation();
  const dialogs = useDialogs();
  const toast = useToast();
  const [tab, setTab] = useState(initialTab);
  const {entries, clear} = useStore(sqlHistoryStore, state => state);
  const loadText = useStore(sqlStore, state => state.loadText);
  const examples = createExamples(
    useStore(workspaceStore, state => state.layers).filter(isVectorLayer),
  );

  function pickQuery(sql: string): void {
    loadText(sql);
    onClose();
  }

  async function clearHistory(): Promise<void> {
    const title = `${t('clearHistory')}?`;
    if (await dialogs.confirm({title, confirmLabel: tCommon('clear'), destructive: true})) {
      await clear().catch(toast.showError);
    }
  }

  const tabs = TABS.map(value => ({value, label: t(value)}));
  return (
    <Sheet
      fullHeight
      icon={History}
      title={t('library')}
      onClose={onClose}
      top={<SegmentedTabs label={t('library')} options={tabs} value={tab} onChange={setTab} />}
    >
      {tab === 'history' ? (
        <>
          <ListGroup>
            {entries.map(({sql, ranAt}) => (
              <CodeRow
                key={sql}
                code={sql}
                description={formatRelativeDate(ranAt)}
                onPress={() => pickQuery(sql)}
              />
            ))}
          </ListGroup>
          {entries.length > 0 ? (
            <Button variant="ghost" label={t('clearHistory')} onPress={clearHistory} />
          ) : (
            <EmptyState
              icon={History}
              title={t('noHistory.title')}
              message={t('noHistory.message')}
              action={{
                label: t('start.action'),
                variant: 'secondary',
                onPress: () => setTab('examples'),
              }}
            />
          )}
        </>
      ) : (
        <>
          <ListGroup>
            {examples.map(({name, sql}) => (
              <CodeRow
                key={name}
                title={t(`example.${name}`)}
                code={sql}
                codeColor="textSecondary"
                onPress={() => pickQuery(sql)}
              />
            ))}
          </ListGroup>
          {examples.length === 0 && (
            <EmptyState icon={Table2} title={t('noTables.title')} message={t('noTables.message')} />
          )}
        </>
      )}
    </Sheet>
  );
}
