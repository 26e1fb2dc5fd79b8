import {useTranslation} from 'react-i18next';
import {FONT_SIZE_RANGE} from '../../../model/reports/report';
import {Stepper} from '../../controls';

interface FontSizeStepperProps {
  value: number;
  onChange(patch: {fontSize: number}): void;
}

export function FontSizeStepper({value, onChange}: FontSizeStepperProps) {
  const {t} = useTranslation('reports');
  return (
    <Stepper
      label={t('text.fontSize')}
      value={value}
      {...FONT_SIZE_RANGE}
      formatValue={points => t('points', {value: points})}
      onChange={fontSize => onChange({fontSize})}
    />
  );
}
