import {useTranslation} from 'react-i18next';
import type {VectorLayer} from '../../model/layer';
import {useStore} from '../../stores/context/useStore';
import {layerImportStore} from '../../stores/workspace/layerImportStore';
import {ErrorCard, ProgressCard, SelectField, useAsyncAction, type SelectOption} from '../controls';

const ENCODINGS = [
  {value: 'utf-8', label: 'UTF-8', script: 'unicode'},
  {value: 'windows-1251', label: 'CP1251', script: 'windowsCyrillic'},
  {value: 'ibm866', label: 'CP866', script: 'dosCyrillic'},
  {value: 'koi8-r', label: 'KOI8-R', script: 'unixCyrillic'},
  {value: 'windows-1252', label: 'CP1252', script: 'western'},
  {value: 'windows-1250', label: 'CP1250', script: 'centralEuropean'},
] as const;

/** Shows the encoding of a file layer and, until the layer is edited, reopens it with another. */
export function LayerEncodingField({layer}: {layer: VectorLayer}) {
  const {t} = useTranslation('shell');
  const reopenWithEncoding = useStore(layerImportStore, state => state.reopenWithEncoding);
  const reopening = useAsyncAction((control, nextEncoding: string) =>
    reopenWithEncoding(layer.id, nextEncoding, control),
  );
  const encoding = layer.source.type === 'file' ? layer.source.encoding : null;
  if (encoding === null) {
    return null;
  }

  const options: SelectOption<string>[] = ENCODINGS.map(({value, label, script}) => ({
    value,
    label,
    description: t(`properties.encodings.${script}`),
  }));
  if (!options.some(({value}) => value === encoding)) {
    options.push({value: encoding, label: encoding.toUpperCase()});
  }
  const isEdited = layer.revision > 0;
  return (
    <>
      <SelectField
        label={t('properties.encoding')}
        hint={t(isEdited ? 'properties.encodingLocked' : 'properties.encodingHint')}
        options={options}
        value={encoding}
        disabled={isEdited || reopening.working || layer.state === 'loading'}
        onChange={reopening.run}
      />
      <ProgressCard
        working={reopening.working}
        fraction={reopening.progress}
        label={t('layers.opening')}
        onCancel={reopening.cancel}
      />
      <ErrorCard error={reopening.error} />
    </>
  );
}
