import Pipette from 'lucide-react-native/icons/pipette';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {countIds} from '../../../model/featureIds';
import type {VectorLayer} from '../../../model/layer';
import type {Style} from '../../../model/style';
import {copyStyle, listStyleParts, pickStyleParts, resolveStyle} from '../../../model/styleRules';
import {styleStore} from '../../../stores/cartography/styleStore';
import {useStore, useWorkspaceContext} from '../../../stores/context/useStore';
import {NO_SELECTION, selectionStore} from '../../../stores/workspace/selectionStore';
import {
  Button,
  Card,
  EmptyState,
  ErrorCard,
  SegmentedTabs,
  SwitchRow,
  useAsyncAction,
  useDiscardGuard,
} from '../../controls';
import {LayerDisplaySection} from '../../layers/LayerDisplaySection';
import {useUndoToast} from '../../table/useUndoToast';
import {EditorScreen} from '../EditorScreen';
import {LayerPreview} from '../LayerPreview';
import {StyleFields} from './StyleFields';
import {useSelectionSample} from './useSelectionSample';
import {useStylePicker} from './useStylePicker';

type StyleTarget = 'layer' | 'selection';

const NO_FEATURE_STYLES = {};

/** Edits the default style of `layer`, or the style of its selected features. */
export function StyleEditor({layer}: {layer: VectorLayer}) {
  const {t} = useTranslation(['cartography', 'common']);
  const context = useWorkspaceContext();
  const showUndoToast = useUndoToast();
  const selectedIds = useStore(selectionStore, state => state.selection[layer.id] ?? NO_SELECTION);
  const {value: sample, error: sampleError} = useSelectionSample(layer.id, selectedIds);
  const parts = listStyleParts(layer);
  const [target, setTarget] = useState<StyleTarget>(
    countIds(selectedIds) > 0 ? 'selection' : 'layer',
  );
  const [draft, setDraft] = useState<Style | null>(null);
  const [replacesFeatureStyles, setReplacesFeatureStyles] = useState(false);
  const leave = useDiscardGuard(draft !== null || replacesFeatureStyles);

  const isSelection = target === 'selection';
  const styleId = isSelection ? sample?.styleId ?? null : null;
  const style = useMemo(() => draft ?? resolveStyle(layer, styleId), [draft, layer, styleId]);
  const {isPicking, setPicking, handleTap} = useStylePicker(source =>
    setDraft(copyStyle(source, {style, geometryKinds: layer.geometryKinds})),
  );

  // "Style as…" reads stored styles, so the map shows those while a feature is being picked.
  const previewLayer = useMemo(
    () =>
      isSelection || isPicking
        ? layer
        : {
            ...layer,
            defaultStyle: style,
            styles: replacesFeatureStyles ? NO_FEATURE_STYLES : layer.styles,
          },
    [layer, style, isSelection, isPicking, replacesFeatureStyles],
  );
  const overlays = useMemo(
    () =>
      isSelection && !isPicking && sample
        ? [{geometries: sample.geometries, crs: layer.crs, style}]
        : [],
    [isSelection, isPicking, sample, layer.crs, style],
  );

  const save = useAsyncAction(async (_control, savedStyle: Style | null) => {
    const {setDefaultStyle, setFeatureStyle} = context.getState(styleStore);
    await (isSelection
      ? setFeatureStyle(layer.id, selectedIds, savedStyle && pickStyleParts(savedStyle, parts))
      : setDefaultStyle(layer.id, style, replacesFeatureStyles));
    showUndoToast(t('style.saved'));
    leave();
  });

  const controls = (
    <>
      <ErrorCard error={save.error ?? sampleError} />
      {countIds(selectedIds) > 0 && (
        <SegmentedTabs<StyleTarget>
          label={t('style.target')}
          options={[
            {value: 'layer', label: t('style.wholeLayer')},
            {
              value: 'selection',
              label: t('style.selection', {selectedCount: countIds(selectedIds)}),
            },
          ]}
          value={target}
          onChange={setTarget}
        />
      )}
      {!isSelection && Object.keys(layer.styles).length > 0 && (
        <Card padded={false}>
          <SwitchRow
            title={t('style.replaceOwn')}
            subtitle={t('style.replaceOwnHint')}
            value={replacesFeatureStyles}
            onChange={setReplacesFeatureStyles}
          />
        </Card>
      )}
      <StyleFields parts={parts} style={style} onChange={setDraft} />
      {isSelection ? (
        <Button
          variant="secondary"
          label={t('style.resetSelection')}
          onPress={() => save.run(null)}
        />
      ) : (
        <LayerDisplaySection layer={layer} />
      )}
    </>
  );

  return (
    <EditorScreen
      title={t('style.title')}
      subtitle={layer.name}
      mapSize={isPicking ? 'large' : 'small'}
      map={
        <LayerPreview
          layer={previewLayer}
          overlays={overlays}
          focusBounds={isSelection ? sample?.bounds : null}
          onTap={handleTap}
        />
      }
      footer={
        isPicking ? (
          <Button
            grow
            variant="secondary"
            label={t('common:cancel')}
            onPress={() => setPicking(false)}
          />
        ) : (
          <>
            <Button
              variant="secondary"
              icon={Pipette}
              label={t('styleAs.action')}
              onPress={() => setPicking(true)}
            />
            <Button
              grow
              label={t('common:save')}
              working={save.working}
              onPress={() => save.run(style)}
            />
          </>
        )
      }
    >
      {isPicking ? (
        <EmptyState icon={Pipette} title={t('styleAs.action')} message={t('styleAs.prompt')} />
      ) : (
        controls
      )}
    </EditorScreen>
  );
}
