import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Capabilities, ServiceLayer, ServiceType} from '../../model/online/capabilities';
import {getDefinitionAddress} from '../../model/online/sourceDefinition';
import {findUrlProblem, getHost} from '../../model/online/url';
import {useStore} from '../../stores/context/useStore';
import {sourceStore} from '../../stores/online/sourceStore';
import {Button, ErrorCard, ProgressCard, SearchField, useAsyncAction} from '../controls';
import {OpenDataTabBody, type OpenDataTabProps} from '../openData/OpenDataTab';
import {RecentSources} from './RecentSources';
import {ServiceLayerTree} from './ServiceLayerTree';
import {ServiceOptionsStep} from './ServiceOptionsStep';
import {StepHeading} from './StepHeading';
import {UrlField} from './UrlField';

interface Service {
  url: string;
  capabilities: Capabilities;
}

function AddressStep({type, onConnect}: {type: ServiceType; onConnect(service: Service): void}) {
  const {t} = useTranslation('online');
  const {drafts, setDraft, connect} = useStore(sourceStore, state => state);
  const typedUrl = drafts[type].trim();
  const problem = findUrlProblem(typedUrl);
  const connecting = useAsyncAction(async ({signal}, url: string) => {
    setDraft({[type]: url});
    onConnect({url, capabilities: await connect(type, url, signal)});
  });
  const submitUrl = () => problem === null && connecting.run(typedUrl);
  return (
    <OpenDataTabBody
      footer={
        <Button
          grow
          label={t('service.connect')}
          disabled={problem !== null}
          working={connecting.working}
          onPress={submitUrl}
        />
      }
    >
      <UrlField
        label={t('service.url')}
        placeholder={`https://…/${type}`}
        hint={t(`service.hints.${type}`)}
        value={drafts[type]}
        problem={problem}
        returnKeyType="go"
        onChangeText={text => setDraft({[type]: text})}
        onSubmitEditing={submitUrl}
      />
      <ProgressCard
        working={connecting.working}
        label={t('service.connecting')}
        onCancel={connecting.cancel}
      />
      <ErrorCard error={connecting.error} />
      <RecentSources
        type={type}
        onSelect={definition => connecting.run(getDefinitionAddress(definition))}
      />
    </OpenDataTabBody>
  );
}

function LayersStep({
  service,
  onBack,
  onDone,
}: OpenDataTabProps & {service: Service; onBack(): void}) {
  const {t} = useTranslation(['online', 'common']);
  const [searchText, setSearchText] = useState('');
  const [selectedLayers, setSelectedLayers] = useState<ServiceLayer[]>([]);
  const [isChoosingOptions, setChoosingOptions] = useState(false);
  const {type, version, title, layers} = service.capabilities;
  if (isChoosingOptions) {
    return (
      <ServiceOptionsStep
        {...service}
        layers={layers.filter(layer => selectedLayers.includes(layer))}
        onBack={() => setChoosingOptions(false)}
        onDone={onDone}
      />
    );
  }
  const layerCountText = t('service.layerCount', {
    count: layers.filter(layer => layer.name).length,
  });
  return (
    <OpenDataTabBody
      footer={
        <Button
          grow
          label={t('common:next')}
          disabled={selectedLayers.length === 0}
          onPress={() => setChoosingOptions(true)}
        />
      }
    >
      <StepHeading
        title={title || getHost(service.url)}
        subtitle={`${type.toUpperCase()} ${version} · ${layerCountText}`}
        onBack={onBack}
      />
      <SearchField
        placeholder={t('service.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ServiceLayerTree
        layers={layers}
        searchText={searchText}
        selectedLayers={selectedLayers}
        onChange={setSelectedLayers}
      />
    </OpenDataTabBody>
  );
}

/** The steps of the WMS and WFS tabs: address, layers, options. */
export function ServiceTab({type, onDone}: OpenDataTabProps & {type: ServiceType}) {
  const [service, setService] = useState<Service | null>(null);
  return service ? (
    <LayersStep service={service} onBack={() => setService(null)} onDone={onDone} />
  ) : (
    <AddressStep type={type} onConnect={setService} />
  );
}
