import Sigma from 'lucide-react-native/icons/sigma';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatNumber, formatPercent} from '../../i18n';
import {formatAttribute} from '../../i18n/attributes';
import type {AttributeValue, Field} from '../../model/feature';
import type {FieldStatistics, TableQuery} from '../../model/protocol/table';
import {useStore} from '../../stores/context/useStore';
import {tableStore} from '../../stores/table/tableStore';
import {ErrorCard, ListGroup, ListRow, LoadingView, Sheet, useAsyncAction} from '../controls';

const COUNT_KEYS = ['valueCount', 'emptyCount', 'distinctCount'] as const;
const NUMERIC_KEYS = ['sum', 'mean', 'median', 'standardDeviation'] as const;

/** Small values keep six digits, and large ones all of their integer part. */
function formatMeasure(value: number): string {
  return formatNumber(
    value,
    Math.abs(value) < 1 ? {maximumSignificantDigits: 6} : {maximumFractionDigits: 4},
  );
}

function StatisticsList({field, statistics}: {field: Field; statistics: FieldStatistics}) {
  const {t} = useTranslation('table');
  const {numeric, min, max, valueCount, frequentValues} = statistics;
  const formatValue = (value: AttributeValue) =>
    typeof value === 'number' ? formatMeasure(value) : formatAttribute(field.type, value);
  return (
    <>
      <ListGroup>
        {COUNT_KEYS.map(key => (
          <ListRow key={key} title={t(`statistics.${key}`)} value={formatNumber(statistics[key])} />
        ))}
        {valueCount > 0 && <ListRow title={t('statistics.min')} value={formatValue(min)} />}
        {valueCount > 0 && <ListRow title={t('statistics.max')} value={formatValue(max)} />}
        {numeric &&
          NUMERIC_KEYS.map(key => (
            <ListRow key={key} title={t(`statistics.${key}`)} value={formatMeasure(numeric[key])} />
          ))}
      </ListGroup>
      <ListGroup title={t('statistics.frequentValues')}>
        {frequentValues.map(({value, count}) => (
          <ListRow
            key={String(value)}
            title={formatAttribute(field.type, value)}
            value={`${formatNumber(count)} · ${formatPercent(count / valueCount)}`}
          />
        ))}
      </ListGroup>
    </>
  );
}

interface StatisticsSheetProps {
  query: TableQuery;
  field: Field;
  onClose(): void;
}

export function StatisticsSheet({query, field, onClose}: StatisticsSheetProps) {
  const {t} = useTranslation('table');
  const loadStatistics = useStore(tableStore, state => state.loadStatistics);
  const [statistics, setStatistics] = useState<FieldStatistics | null>(null);
  const loading = useAsyncAction(async control =>
    setStatistics(await loadStatistics(query, field.column, control)),
  );
  const startLoading = useEffectEvent(() => {
    loading.run();
    return loading.cancel;
  });
  useEffect(() => startLoading(), []);

  return (
    <Sheet
      icon={Sigma}
      title={t('statistics.title', {name: field.name})}
      subtitle={t('statistics.scope')}
      onClose={onClose}
    >
      {loading.working && <LoadingView />}
      <ErrorCard error={loading.error} onRetry={loading.run} />
      {statistics && <StatisticsList field={field} statistics={statistics} />}
    </Sheet>
  );
}
