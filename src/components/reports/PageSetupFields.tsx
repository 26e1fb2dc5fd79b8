import {useTranslation} from 'react-i18next';
import {ORIENTATIONS, PAGE_SIZES, type PageSetup} from '../../model/reports/report';
import {FieldFrame, SegmentedTabs} from '../controls';

interface PageSetupFieldsProps {
  value: PageSetup;
  onChange(value: PageSetup): void;
}

export function PageSetupFields({value: {pageSize, orientation}, onChange}: PageSetupFieldsProps) {
  const {t} = useTranslation('reports');
  return (
    <>
      <FieldFrame label={t('paper')}>
        <SegmentedTabs
          label={t('paper')}
          options={PAGE_SIZES.map(value => ({value, label: value}))}
          value={pageSize}
          onChange={value => onChange({pageSize: value, orientation})}
        />
      </FieldFrame>
      <FieldFrame label={t('orientation')}>
        <SegmentedTabs
          label={t('orientation')}
          options={ORIENTATIONS.map(value => ({value, label: t(`orientations.${value}`)}))}
          value={orientation}
          onChange={value => onChange({pageSize, orientation: value})}
        />
      </FieldFrame>
    </>
  );
}
