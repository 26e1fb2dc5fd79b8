import Contrast from 'lucide-react-native/icons/contrast';
import Link from 'lucide-react-native/icons/link';
import Magnet from 'lucide-react-native/icons/magnet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {listEditableLayers} from '../../../model/editing/shownLayers';
import {
  isDraft,
  type AttributeDraft,
  type SelectTool,
  type Tool,
} from '../../../model/editing/tool';
import {useStore} from '../../../stores/context/useStore';
import {toolStore} from '../../../stores/editing/toolStore';
import {workspaceStore} from '../../../stores/workspace/workspaceStore';
import {IconButton, OptionSheet, ScreenHeader} from '../../controls';
import {getLayerIcon} from '../../layers/layerIcon';
import {useDraftGuard} from '../useDraftGuard';

/** A tool that takes over the map. The form of an existing feature is only a sheet. */
export type MapTool = Exclude<Tool, AttributeDraft>;

const TITLE_KEYS = {
  measure: 'tools.measure',
  hole: 'actions.hole',
  split: 'actions.split',
  move: 'actions.move',
  duplicate: 'actions.duplicate',
  vertices: 'feature.editVertices',
} as const;
const ALL_LAYERS = '';

function SelectHeader({tool}: {tool: SelectTool}) {
  const {t} = useTranslation('editing');
  const {update, close} = useStore(toolStore, state => state);
  const layers = listEditableLayers(useStore(workspaceStore, state => state.layers));
  const [isChoosing, setChoosing] = useState(false);
  const options = [
    {value: ALL_LAYERS, label: t('select.allLayers')},
    ...layers.map(layer => ({value: layer.id, label: layer.name, icon: getLayerIcon(layer)})),
  ];
  const value = tool.layerId ?? ALL_LAYERS;
  return (
    <>
      <ScreenHeader
        title={t('tools.select')}
        subtitle={options.find(option => option.value === value)?.label}
        titleAction={{label: t('select.chooseLayer'), onPress: () => setChoosing(true)}}
        onClose={close}
      />
      <OptionSheet
        visible={isChoosing}
        title={t('select.chooseLayer')}
        options={options}
        value={value}
        onChange={layerId => update({...tool, layerId: layerId === ALL_LAYERS ? null : layerId})}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

export function ToolHeader({tool}: {tool: MapTool}) {
  const {t} = useTranslation('editing');
  const {options, toggleOption, close} = useStore(toolStore, state => state);
  const layerName = useStore(
    workspaceStore,
    state => isDraft(tool) && state.layers.find(({id}) => id === tool.layerId)?.name,
  );
  const guardDraft = useDraftGuard();
  if (tool.type === 'select') {
    return <SelectHeader tool={tool} />;
  }
  if (tool.type === 'pick') {
    return <ScreenHeader title={tool.title} onClose={close} />;
  }
  const snappingText = t(options.isSnapping ? 'tool.snappingOn' : 'tool.snappingOff');
  return (
    <ScreenHeader
      title={t(tool.type === 'draw' ? `draw.${tool.kind}` : TITLE_KEYS[tool.type])}
      subtitle={layerName ? `${layerName} · ${snappingText}` : snappingText}
      onClose={isDraft(tool) ? () => guardDraft(close) : close}
      actions={
        <>
          {tool.type === 'vertices' && (
            <IconButton
              icon={Link}
              label={t('tool.sharedVertices')}
              active={options.movesSharedVertices}
              onPress={() => toggleOption('movesSharedVertices')}
            />
          )}
          <IconButton
            icon={Magnet}
            label={t('tool.snapping')}
            active={options.isSnapping}
            onPress={() => toggleOption('isSnapping')}
          />
          <IconButton
            icon={Contrast}
            label={t('tools.mask')}
            active={options.isMaskShown}
            onPress={() => toggleOption('isMaskShown')}
          />
        </>
      }
    />
  );
}
