import Funnel from 'lucide-react-native/icons/funnel';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeError} from '../../i18n';
import {isCancellation} from '../../model/errors/AppError';
import type {VectorLayer} from '../../model/layer';
import {countMatchingFeatures} from '../../model/protocol/sql';
import {formatName} from '../../model/sql/names';
import {useStore, useWorkspaceContext} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {Button, ErrorCard, Sheet, useAsyncAction, useDialogs} from '../controls';
import {ExpressionField} from './ExpressionField';

const CHECK_DELAY_MS = 400;

interface LayerFilterSheetProps {
  layer: VectorLayer;
  onClose(): void;
}

type FilterCheck = {expression: string} & ({matchCount: number} | {error: unknown});

/** Counts the features that pass `expression` once typing pauses. Null until the answer is in. */
function useFilterCheck(layerId: string, expression: string): FilterCheck | null {
  const {engine} = useWorkspaceContext();
  const [check, setCheck] = useState<FilterCheck | null>(null);
  useEffect(() => {
    if (expression === '') {
      return undefined;
    }
    const controller = new AbortController();
    const timer = setTimeout(() => {
      engine.call(countMatchingFeatures, {layerId, expression}, {signal: controller.signal}).then(
        matchCount => setCheck({expression, matchCount}),
        error => isCancellation(error) || setCheck({expression, error}),
      );
    }, CHECK_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [engine, layerId, expression]);
  return check?.expression === expression ? check : null;
}

/** Edits `layer.filter`. It is open while it is mounted. */
export function LayerFilterSheet({layer, onClose}: LayerFilterSheetProps) {
  const {t} = useTranslation('sql');
  const {t: tCommon} = useTranslation();
  const dialogs = useDialogs();
  const updateLayer = useStore(workspaceStore, state => state.updateLayer);
  const [text, setText] = useState(layer.filter ?? '');
  const expression = text.trim();
  const check = useFilterCheck(layer.id, expression);
  const matchCount = check && 'matchCount' in check ? check.matchCount : null;
  const problem = check && 'error' in check ? describeError(check.error) : null;
  const saveFilter = useAsyncAction(async (_control, filter: string | null) => {
    await updateLayer<VectorLayer>(layer.id, {filter});
    onClose();
  });

  async function requestClose(): Promise<void> {
    if (expression === (layer.filter ?? '') || (await dialogs.confirmDiscard())) {
      onClose();
    }
  }

  const numberField = layer.fields.find(({type}) => type === 'int' || type === 'float');
  return (
    <Sheet
      icon={Funnel}
      title={t('filter.title')}
      subtitle={layer.name}
      onClose={requestClose}
      footer={
        <>
          {layer.filter !== null && (
            <Button
              variant="secondary"
              label={t('filter.remove')}
              onPress={() => saveFilter.run(null)}
            />
          )}
          <Button
            grow
            label={tCommon('apply')}
            disabled={matchCount === null}
            working={saveFilter.working}
            onPress={() => saveFilter.run(expression)}
          />
        </>
      }
    >
      <ExpressionField
        layer={layer}
        label={t('filter.label')}
        placeholder={numberField && `${formatName(numberField.name)} > 100`}
        value={text}
        onChangeText={setText}
        error={problem && `${problem.title}. ${problem.body}`}
        hint={
          matchCount === null
            ? t('filter.hint')
            : t('filter.matches', {matchCount, featureCount: layer.featureCount})
        }
      />
      <ErrorCard error={saveFilter.error} />
    </Sheet>
  );
}
