import Database from 'lucide-react-native/icons/database';
import Table2 from 'lucide-react-native/icons/table-2';
import TextCursor from 'lucide-react-native/icons/text-cursor';
import {useTranslation} from 'react-i18next';
import {getTextPosition} from '../../model/editor/lines';
import {getErrorRange} from '../../model/sql/errorRange';
import {useStore} from '../../stores/context/useStore';
import {layoutStore} from '../../stores/shell/layoutStore';
import {getActiveTarget, sqlStore} from '../../stores/sql/sqlStore';
import {Banner, Chip, EmptyState, ErrorCard, ProgressCard, Row, ScreenBody} from '../controls';
import {ResultTable} from './ResultTable';
import {UpdateSummary} from './UpdateSummary';

interface QueryOutputProps {
  compact: boolean;
  onShowExamples(): void;
  onGoTo(offset: number): void;
}

/** What the last run gave: rows, an update, an error, or the empty state. */
export function QueryOutput({compact, onShowExamples, onGoTo}: QueryOutputProps) {
  const {t} = useTranslation('sql');
  const run = useStore(sqlStore, state => state.run);
  const cancel = useStore(sqlStore, state => state.cancel);
  const target = useStore(sqlStore, getActiveTarget);
  const openDataSheet = useStore(layoutStore, state => state.openDataSheet);

  if (run.status === 'done') {
    const {id, outcome, durationMs} = run;
    return outcome.kind === 'rows' ? (
      <ResultTable key={id} rows={outcome} durationMs={durationMs} compact={compact} />
    ) : (
      <UpdateSummary key={id} update={outcome} durationMs={durationMs} />
    );
  }
  const errorRange = run.status === 'failed' && getErrorRange(run.error);
  const hasNoLayers = target.name === null && target.tables.length === 0;
  return (
    <ScreenBody>
      {run.status === 'running' && <ProgressCard working label={t('running')} onCancel={cancel} />}
      {run.status === 'cancelled' && <Banner rounded tone="info" message={t('cancelled')} />}
      {run.status === 'failed' && (
        <ErrorCard error={run.error}>
          {errorRange && (
            <Row>
              <Chip
                icon={TextCursor}
                label={t('errorPosition', getTextPosition(run.sql, errorRange.start))}
                onPress={() => onGoTo(errorRange.start)}
              />
            </Row>
          )}
        </ErrorCard>
      )}
      {run.status === 'idle' &&
        (hasNoLayers ? (
          <EmptyState
            icon={Table2}
            title={t('noTables.title')}
            message={t('noTables.message')}
            action={{label: t('noTables.action'), onPress: () => openDataSheet()}}
          />
        ) : (
          <EmptyState
            icon={Database}
            title={t('start.title')}
            message={t('start.message')}
            action={{label: t('start.action'), variant: 'secondary', onPress: onShowExamples}}
          />
        ))}
    </ScreenBody>
  );
}
