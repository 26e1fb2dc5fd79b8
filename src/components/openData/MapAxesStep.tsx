import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getLanguage} from '../../i18n';
import {getCrsName} from '../../model/projections/displayName';
import type {ImportCandidate} from '../../model/protocol/import';
import {Button, PickerField, Section} from '../controls';
import {AxisMappingStep} from '../formats/AxisMappingStep';
import {ProjectionPicker} from '../projections/ProjectionPicker';
import {OpenDataTabBody} from './OpenDataTab';

interface MapAxesStepProps {
  candidate: ImportCandidate;
  onAnswer(candidates: ImportCandidate[]): void;
}

/** For a format that declares neither its axes nor, usually, its projection. */
export function MapAxesStep({candidate, onAnswer}: MapAxesStepProps) {
  const {t} = useTranslation('shell');
  const {source, fields} = candidate;
  const [options, setOptions] = useState(source.options);
  const [crs, setCrs] = useState(candidate.crs);
  const [isPickerOpen, setPickerOpen] = useState(false);
  return (
    <OpenDataTabBody
      footer={
        <>
          <Button variant="secondary" label={t('openData.skip')} onPress={() => onAnswer([])} />
          <Button
            grow
            label={t('openData.addLayer')}
            disabled={!crs}
            onPress={() => onAnswer([{...candidate, crs, source: {...source, options}}])}
          />
        </>
      }
    >
      <Section title={source.entry}>
        <AxisMappingStep source={source} fields={fields} options={options} onChange={setOptions} />
      </Section>
      <PickerField
        label={t('openData.projection')}
        placeholder={t('openData.chooseProjection')}
        valueText={crs && getCrsName(crs, getLanguage())}
        onPress={() => setPickerOpen(true)}
      />
      <ProjectionPicker
        visible={isPickerOpen}
        onClose={() => setPickerOpen(false)}
        onSelect={pickedCrs => {
          setPickerOpen(false);
          setCrs(pickedCrs);
        }}
      />
    </OpenDataTabBody>
  );
}
