import {useTranslation} from 'react-i18next';
import {useStore} from '../../stores/context/useStore';
import {settingsStore, type Settings} from '../../stores/shell/settingsStore';
import {Section, SegmentedTabs, useToast} from '../controls';

/** Each language is named in itself, so that it can be found from the other. */
const LANGUAGE_OPTIONS = [
  {value: 'ru', label: 'Русский'},
  {value: 'en', label: 'English'},
] as const;

export function DisplaySettings() {
  const {t} = useTranslation('shell');
  const toast = useToast();
  const {language, units, coordinateFormat, update} = useStore(settingsStore, state => state);
  const saveSettings = (patch: Partial<Settings>) => update(patch).catch(toast.showError);
  return (
    <>
      <Section title={t('settings.language')}>
        <SegmentedTabs
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={value => saveSettings({language: value})}
        />
      </Section>
      <Section title={t('settings.units')}>
        <SegmentedTabs
          label={t('settings.units')}
          options={[
            {value: 'm', label: t('settings.meters')},
            {value: 'km', label: t('settings.kilometers')},
          ]}
          value={units}
          onChange={value => saveSettings({units: value})}
        />
      </Section>
      <Section title={t('settings.coordinateFormat')}>
        <SegmentedTabs
          label={t('settings.coordinateFormat')}
          options={[
            {value: 'dd', label: t('settings.decimalDegrees')},
            {value: 'dms', label: t('settings.degreesMinutesSeconds')},
          ]}
          value={coordinateFormat}
          onChange={value => saveSettings({coordinateFormat: value})}
        />
      </Section>
    </>
  );
}
