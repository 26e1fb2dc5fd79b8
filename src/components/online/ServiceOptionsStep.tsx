import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Capabilities, ServiceLayer} from '../../model/online/capabilities';
import {getCrsName} from '../../model/projections/displayName';
import {useStore, useWorkspaceContext} from '../../stores/context/useStore';
import {addServiceLayer} from '../../stores/online/addOnlineLayers';
import {listCrsChoices, type CrsChoice} from '../../stores/online/serviceCrsChoices';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {Button, ErrorCard, SelectField, useAsyncAction} from '../controls';
import {OpenDataTabBody} from '../openData/OpenDataTab';
import {StepHeading} from './StepHeading';

/** The option that stands for the server's own choice: its default style, or a WFS's GML. */
const SERVER_DEFAULT = '';

interface ServiceOptionsStepProps {
  url: string;
  capabilities: Capabilities;
  /** In the server's order, which is bottom first. */
  layers: ServiceLayer[];
  onBack(): void;
  onDone(): void;
}

export function ServiceOptionsStep({
  url,
  capabilities,
  layers,
  onBack,
  onDone,
}: ServiceOptionsStepProps) {
  const {t, i18n} = useTranslation('online');
  const context = useWorkspaceContext();
  const mapCrs = useStore(workspaceStore, state => state.mapProjection?.crs);
  const [crsChoices, setCrsChoices] = useState<CrsChoice[]>([]);
  const [chosenCode, setChosenCode] = useState<string>();
  const [format, setFormat] = useState(capabilities.formats[0] ?? SERVER_DEFAULT);
  const [styleNames, setStyleNames] = useState<Record<number, string>>({});
  const addedLayers = useRef(new Set<ServiceLayer>());
  const [firstLayer] = layers;
  const crsChoice = crsChoices.find(({code}) => code === chosenCode) ?? crsChoices.at(0);

  useEffect(() => {
    listCrsChoices(context, capabilities, firstLayer).then(setCrsChoices, context.reportError);
  }, [context, capabilities, firstLayer]);

  const adding = useAsyncAction(async () => {
    for (const [index, layer] of layers.entries()) {
      // A second try after a failure adds only the remaining layers.
      if (!addedLayers.current.has(layer)) {
        const options = {crsCode: chosenCode, styleName: styleNames[index], format: format || null};
        await addServiceLayer(context, {url, capabilities, layer, ...options});
        addedLayers.current.add(layer);
      }
    }
    onDone();
  });

  const formatOptions =
    capabilities.type === 'wfs'
      ? [
          ...capabilities.formats.map(value => ({value, label: 'GeoJSON'})),
          {value: SERVER_DEFAULT, label: 'GML'},
        ]
      : capabilities.formats.map(value => ({value, label: value}));
  const isReprojected = mapCrs && crsChoice && mapCrs.id !== crsChoice.crs.id;
  return (
    <OpenDataTabBody
      footer={
        <Button
          grow
          label={
            layers.length === 1 ? t('addLayer') : t('service.addLayers', {count: layers.length})
          }
          working={adding.working}
          onPress={adding.run}
        />
      }
    >
      <StepHeading
        title={layers.map(layer => layer.title).join(', ')}
        subtitle={capabilities.title}
        onBack={onBack}
      />
      <ErrorCard error={adding.error} />
      <SelectField
        label={t('service.crs')}
        hint={isReprojected ? t('service.reprojected') : undefined}
        options={crsChoices.map(({code, crs}) => ({
          value: code,
          label: getCrsName(crs, i18n.language),
          description: code,
        }))}
        value={crsChoice?.code ?? null}
        disabled={crsChoices.length === 0}
        onChange={setChosenCode}
      />
      <SelectField
        label={t('service.format')}
        options={formatOptions}
        value={format}
        onChange={setFormat}
      />
      {layers.map(
        ({title, styles}, index) =>
          styles.length > 1 && (
            <SelectField
              key={index}
              label={layers.length === 1 ? t('service.style') : t('service.styleOf', {name: title})}
              options={[
                {value: SERVER_DEFAULT, label: t('service.defaultStyle')},
                ...styles.map(style => ({value: style.name, label: style.title})),
              ]}
              value={styleNames[index] ?? SERVER_DEFAULT}
              onChange={styleName => setStyleNames({...styleNames, [index]: styleName})}
            />
          ),
      )}
    </OpenDataTabBody>
  );
}
