import Eraser from 'lucide-react-native/icons/eraser';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {buildSketchGeometry, type SelectTool} from '../../../model/editing/tool';
import {useStore} from '../../../stores/context/useStore';
import {countSelected, mapSelectionStore} from '../../../stores/editing/mapSelectionStore';
import {sketchStore} from '../../../stores/editing/sketchStore';
import {toolStore} from '../../../stores/editing/toolStore';
import {selectionStore} from '../../../stores/workspace/selectionStore';
import {SegmentedTabs, useAsyncAction, useToast} from '../../controls';
import type {MapCamera} from '../../map/useMapCamera';
import {SelectionMenu} from '../feature/SelectionMenu';
import {PanelButton, PanelHint, PanelIconButton, ToolPanel} from './ToolPanel';

const SHAPES = ['tap', 'rectangle', 'polygon'] as const;
const MODES = ['replace', 'add', 'remove'] as const;

function PolygonButtons({tool, camera}: {tool: SelectTool; camera: MapCamera}) {
  const {t} = useTranslation('editing');
  const toast = useToast();
  const update = useStore(toolStore, state => state.update);
  const undo = useStore(sketchStore, state => state.undo);
  const selectInPolygon = useStore(mapSelectionStore, state => state.selectInPolygon);

  function applyPolygon(): void {
    update({...tool, vertices: []});
    selectInPolygon(tool.vertices, camera.view.get().scale, tool).catch(toast.showError);
  }

  return (
    <>
      <PanelIconButton icon={Undo} label={t('tool.undoPoint')} onPress={undo} />
      <PanelButton
        grow
        label={t('select.apply')}
        disabled={!buildSketchGeometry(tool)}
        onPress={applyPolygon}
      />
    </>
  );
}

function SelectionButtons({tool}: {tool: SelectTool}) {
  const {t} = useTranslation(['editing', 'common']);
  const toast = useToast();
  const close = useStore(toolStore, state => state.close);
  const count = useStore(selectionStore, state => countSelected(state.selection));
  const clear = useStore(selectionStore, state => state.clear);
  const invertSelection = useStore(mapSelectionStore, state => state.invert);
  const invert = useAsyncAction(() => invertSelection(tool.layerId).catch(toast.showError));
  const [isMenuOpen, setMenuOpen] = useState(false);
  return (
    <>
      <PanelIconButton
        icon={Repeat}
        label={t('select.invert')}
        disabled={invert.working}
        onPress={invert.run}
      />
      <PanelIconButton
        icon={Eraser}
        label={t('select.clear')}
        disabled={count === 0}
        onPress={clear}
      />
      {count > 0 ? (
        <PanelButton grow label={t('select.count', {count})} onPress={() => setMenuOpen(true)} />
      ) : (
        <PanelHint text={t(`select.hints.${tool.shape}`)} />
      )}
      <PanelButton variant="secondary" label={t('common:done')} onPress={close} />
      {isMenuOpen && <SelectionMenu onClose={() => setMenuOpen(false)} />}
    </>
  );
}

export function SelectPanel({tool, camera}: {tool: SelectTool; camera: MapCamera}) {
  const {t} = useTranslation('editing');
  const update = useStore(toolStore, state => state.update);
  const summary = (
    <>
      <SegmentedTabs
        label={t('select.shape')}
        options={SHAPES.map(value => ({value, label: t(`select.${value}`)}))}
        value={tool.shape}
        onChange={shape => update({...tool, shape, vertices: []})}
      />
      <SegmentedTabs
        label={t('select.mode')}
        options={MODES.map(value => ({value, label: t(`select.${value}`)}))}
        value={tool.mode}
        onChange={mode => update({...tool, mode})}
      />
    </>
  );
  return (
    <ToolPanel summary={summary}>
      {tool.vertices.length > 0 ? (
        <PolygonButtons tool={tool} camera={camera} />
      ) : (
        <SelectionButtons tool={tool} />
      )}
    </ToolPanel>
  );
}
