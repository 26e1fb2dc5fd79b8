import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ruler from 'lucide-react-native/icons/ruler';
import {useTranslation} from 'react-i18next';
import type {VectorLayer} from '../../model/layer';
import {analysisStore} from '../../stores/analysis/analysisStore';
import {useStore, useWorkspaceContext} from '../../stores/context/useStore';
import {mapViewStore} from '../../stores/map/mapViewStore';
import {layoutStore} from '../../stores/shell/layoutStore';
import {Button, Card, Column, Icon, ListGroup, ListRow, Row, ScreenBody, Text} from '../controls';
import {getLayerIcon} from '../layers/layerIcon';
import {useShowMap} from '../layout/useShowMap';
import {FeatureIssues} from './FeatureIssues';
import {useMeasureText} from './useMeasureText';

export function AnalysisResultPanel({layer}: {layer: VectorLayer}) {
  const {t} = useTranslation('analysis');
  const context = useWorkspaceContext();
  const showMap = useShowMap();
  const dismissOutcome = useStore(analysisStore, state => state.dismissOutcome);
  const measureText = useMeasureText(
    useStore(analysisStore, state => state.report?.measureMethods),
  );

  function showOnMap(): void {
    context.getState(mapViewStore).zoomToLayer(layer.id);
    showMap();
  }

  function openTable(): void {
    showMap();
    context.getState(layoutStore).showTable(layer.id);
  }

  const footer = (
    <>
      <Button variant="secondary" label={t('result.again')} onPress={dismissOutcome} />
      <Button grow label={t('result.showMap')} onPress={showOnMap} />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <Card role="status">
        <Column gap="md">
          <Row gap="md">
            <Icon icon={CircleCheck} size={22} color="success" />
            <Column grow>
              <Text variant="label">{t('result.title', {name: layer.name})}</Text>
            </Column>
          </Row>
          {measureText && (
            <Row gap="md">
              <Icon icon={Ruler} size={22} color="textTertiary" />
              <Column grow>
                <Text variant="secondary" color="textSecondary">
                  {measureText}
                </Text>
              </Column>
            </Row>
          )}
        </Column>
      </Card>
      <ListGroup>
        <ListRow
          chevron
          icon={getLayerIcon(layer)}
          title={t('objectCount', {count: layer.featureCount})}
          subtitle={t('result.openTable')}
          onPress={openTable}
        />
      </ListGroup>
      <FeatureIssues />
    </ScreenBody>
  );
}
