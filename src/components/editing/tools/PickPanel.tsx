import {useTranslation} from 'react-i18next';
import type {PickTool} from '../../../model/editing/tool';
import {useStore} from '../../../stores/context/useStore';
import {mapPickStore} from '../../../stores/editing/mapPickStore';
import {Row} from '../../controls';
import type {MapCamera} from '../../map/useMapCamera';
import {PanelButton, PanelHint, ToolPanel} from './ToolPanel';
import {useCrosshair} from './useCrosshair';

export function PickPanel({tool, camera}: {tool: PickTool; camera: MapCamera}) {
  const {t} = useTranslation(['editing', 'common']);
  const finish = useStore(mapPickStore, state => state.finish);
  const takeCrosshair = useCrosshair(camera);
  const isPosition = tool.target === 'position';
  const summary = (
    <Row>
      <PanelHint text={t(isPosition ? 'tool.pickPositionHint' : 'tool.pickFeatureHint')} />
    </Row>
  );
  return (
    <ToolPanel summary={summary}>
      <PanelButton
        grow={!isPosition}
        variant="secondary"
        label={t('common:cancel')}
        onPress={() => finish({})}
      />
      {isPosition && (
        <PanelButton
          grow
          label={t('tool.pickHere')}
          onPress={() => takeCrosshair(position => finish({position}))}
        />
      )}
    </ToolPanel>
  );
}
