import Info from 'lucide-react-native/icons/info';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWorkspaceContext} from '../../stores/context/useStore';
import {mapViewStore} from '../../stores/map/mapViewStore';
import {identifyOnlineFeatures, type LayerInfo} from '../../stores/online/identifyOnlineFeatures';
import {Card, ErrorCard, ProgressCard, Section, Sheet, Text} from '../controls';
import {ValueTable} from '../editing/feature/ValueTable';

function LayerInfoSection({info: {layerName, records, text, problem}}: {info: LayerInfo}) {
  return (
    <Section title={layerName}>
      <ErrorCard error={problem} />
      {records.map((record, index) => (
        <ValueTable
          key={index}
          rows={Object.entries(record).map(([name, value]) => ({
            name,
            text: value || '—',
            isEmpty: !value,
          }))}
        />
      ))}
      {text !== '' && (
        <Card>
          <Text selectable variant="smallMono">
            {text}
          </Text>
        </Card>
      )}
    </Section>
  );
}

interface OnlineFeatureInfoProps {
  /** In the map CRS. */
  point: readonly number[];
  onClose(): void;
}

/** What the WMS, WFS and database layers have at a point. Each layer appears as it answers. */
export function OnlineFeatureInfo({point: [x, y], onClose}: OnlineFeatureInfoProps) {
  const {t} = useTranslation(['online', 'common']);
  const context = useWorkspaceContext();
  const [infos, setInfos] = useState<(LayerInfo | null)[]>([null]);

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    const projection = context.repository.state.mapProjection;
    const scale = context.getState(mapViewStore).view?.scale;
    const answers =
      projection && scale
        ? identifyOnlineFeatures(context, {point: [x, y], projection, scale}, signal)
        : [];
    setInfos(answers.map(() => null));
    answers.forEach((answer, index) =>
      answer.then(info => {
        if (!signal.aborted) {
          setInfos(previous =>
            previous.map((other, position) => (position === index ? info : other)),
          );
        }
      }, context.reportError),
    );
    return () => controller.abort();
  }, [context, x, y]);

  const isWorking = infos.includes(null);
  const foundInfos = infos.flatMap(info =>
    info && (info.problem || info.text || info.records.length > 0) ? [info] : [],
  );
  return (
    <Sheet modal={false} icon={Info} title={t('featureInfo.title')} onClose={onClose}>
      {foundInfos.map(info => (
        <LayerInfoSection key={info.layerId} info={info} />
      ))}
      <ProgressCard working={isWorking} label={t('featureInfo.asking')} />
      {!isWorking && foundInfos.length === 0 && (
        <Text color="textSecondary">{t('featureInfo.nothing')}</Text>
      )}
    </Sheet>
  );
}
