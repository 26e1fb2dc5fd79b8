import History from 'lucide-react-native/icons/history';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {parseAttribute} from '../../../model/attributes/parseAttribute';
import {
  hasUnsavedInput,
  listChangedColumns,
  type AttributeDraft,
  type DrawDraft,
} from '../../../model/editing/tool';
import type {VectorLayer} from '../../../model/layer';
import {useStore} from '../../../stores/context/useStore';
import {featureEditStore} from '../../../stores/editing/featureEditStore';
import {toolLaunchStore} from '../../../stores/editing/toolLaunchStore';
import {toolStore} from '../../../stores/editing/toolStore';
import {Button, ErrorCard, Sheet, useAsyncAction, useLatestResult} from '../../controls';
import {getLayerIcon} from '../../layers/layerIcon';
import {AttributeInput} from '../../table/AttributeInput';
import {useUndoToast} from '../../table/useUndoToast';
import {useDraftGuard} from '../useDraftGuard';

interface AttributeFormProps {
  draft: DrawDraft | AttributeDraft;
  layer: VectorLayer;
}

/** The attributes of a new or an existing feature. Every keystroke goes into the stored draft. */
export function AttributeForm({draft, layer}: AttributeFormProps) {
  const {t} = useTranslation(['editing', 'common']);
  const {update, close} = useStore(toolStore, state => state);
  const {saveDraft, loadLastTexts} = useStore(featureEditStore, state => state);
  const startDrawing = useStore(toolLaunchStore, state => state.startDrawing);
  const showUndoToast = useUndoToast();
  const guardDraft = useDraftGuard();
  const isNew = draft.type === 'draw';
  const {value: lastTexts} = useLatestResult(
    useCallback(
      async () => (isNew ? loadLastTexts(layer.id) : null),
      [isNew, loadLastTexts, layer.id],
    ),
  );
  const texts = isNew ? draft.texts : {...draft.initialTexts, ...draft.texts};
  const savedColumns = isNew ? Object.keys(texts) : listChangedColumns(draft);
  const isValid = layer.fields
    .filter(({column}) => savedColumns.includes(column))
    .every(field => !parseAttribute(field, texts[field.column]).problem);
  const isDisabled = !isValid || !hasUnsavedInput(draft);

  const save = useAsyncAction(async (_control, drawsNext: boolean) => {
    await saveDraft(draft);
    if (drawsNext && isNew) {
      await startDrawing(layer.id, draft.kind);
    }
    showUndoToast(t(`saved.${draft.type}`));
  });

  function fillLastValues(): void {
    const typedEntries = Object.entries(draft.texts).filter(([, text]) => text !== '');
    update({...draft, texts: {...lastTexts, ...Object.fromEntries(typedEntries)}});
  }

  const getHint = (column: string) =>
    lastTexts?.[column] && !texts[column]
      ? t('form.lastValue', {value: lastTexts[column]})
      : undefined;

  return (
    <Sheet
      icon={getLayerIcon(layer)}
      title={isNew ? t(`draw.${draft.kind}`) : t('feature.untitled', {id: draft.featureId})}
      subtitle={layer.name}
      top={save.error ? <ErrorCard error={save.error} /> : null}
      onClose={() => (isNew ? update({...draft, isFormOpen: false}) : guardDraft(close))}
      footer={
        <>
          {isNew && (
            <Button
              grow
              variant="secondary"
              label={t('form.saveAndNext')}
              disabled={isDisabled || save.working}
              onPress={() => save.run(true)}
            />
          )}
          <Button
            grow
            label={t('common:save')}
            disabled={isDisabled}
            working={save.working}
            onPress={() => save.run(false)}
          />
        </>
      }
    >
      {lastTexts && (
        <Button
          compact
          variant="secondary"
          icon={History}
          label={t('form.useLastValues')}
          onPress={fillLastValues}
        />
      )}
      {layer.fields.map(field => (
        <AttributeInput
          key={field.column}
          field={field}
          text={texts[field.column] ?? ''}
          hint={getHint(field.column)}
          onChangeText={text => update({...draft, texts: {...draft.texts, [field.column]: text}})}
        />
      ))}
    </Sheet>
  );
}
