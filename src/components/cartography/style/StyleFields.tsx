import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Style} from '../../../model/style';
import type {StylePart} from '../../../model/styleRules';
import {SegmentedTabs} from '../../controls';
import {StylePartFields} from './StylePartFields';

interface StyleFieldsProps {
  parts: StylePart[];
  style: Style;
  onChange(style: Style): void;
}

/** A tab for each of `parts`, and the fields of the chosen one. */
export function StyleFields({parts, style, onChange}: StyleFieldsProps) {
  const {t} = useTranslation('cartography');
  const [part, setPart] = useState(parts[0]);
  return (
    <>
      {parts.length > 1 && (
        <SegmentedTabs
          label={t('style.part')}
          options={parts.map(value => ({value, label: t(`style.parts.${value}`)}))}
          value={part}
          onChange={setPart}
        />
      )}
      <StylePartFields part={part} style={style} onChange={onChange} />
    </>
  );
}
