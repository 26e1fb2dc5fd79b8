import {useTranslation} from 'react-i18next';
import {MAP_FONT_FILE_NAMES} from '../../model/mapFonts';
import type {FontName, TextStyle} from '../../model/style';
import {theme} from '../../theme';
import {ColorField, SelectField, Slider} from '../controls';
import {OptionalColorField} from './OptionalColorField';

const FONT_NAMES = Object.keys(MAP_FONT_FILE_NAMES) as FontName[];

interface TextStyleFieldsProps {
  value: TextStyle;
  onChange(patch: Partial<TextStyle>): void;
}

export function TextStyleFields({value, onChange}: TextStyleFieldsProps) {
  const {t} = useTranslation('cartography');
  return (
    <>
      <SelectField
        label={t('text.font')}
        options={FONT_NAMES.map(font => ({value: font, label: t(`text.fonts.${font}`)}))}
        value={value.font}
        onChange={font => onChange({font})}
      />
      <Slider
        label={t('size')}
        min={8}
        max={32}
        step={1}
        value={value.size}
        onChange={size => onChange({size})}
      />
      <ColorField label={t('color')} value={value.color} onChange={color => onChange({color})} />
      <OptionalColorField
        switchLabel={t('text.halo')}
        label={t('text.haloColor')}
        value={value.haloColor}
        defaultColor={theme.colors.paper}
        onChange={haloColor => onChange({haloColor})}
      />
    </>
  );
}
