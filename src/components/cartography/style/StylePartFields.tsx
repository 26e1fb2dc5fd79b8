import {useTranslation} from 'react-i18next';
import {formatPercent} from '../../../i18n';
import type {Style} from '../../../model/style';
import {applySign, type StylePart} from '../../../model/styleRules';
import {theme} from '../../../theme';
import {ColorField, Slider} from '../../controls';
import {OptionalColorField} from '../OptionalColorField';
import {SignField} from '../signs/SignField';
import {TextStyleFields} from '../TextStyleFields';
import {StrokeFields} from './StrokeFields';

interface StyleProps {
  style: Style;
  onChange(style: Style): void;
}

function FillFields({style, onChange}: StyleProps) {
  const {t} = useTranslation('cartography');
  const {fill} = style;
  const changeFill = (patch: Partial<Style['fill']>) =>
    onChange({...style, fill: {...fill, ...patch}});
  return (
    <>
      <OptionalColorField
        switchLabel={t('style.filled')}
        label={t('style.fillColor')}
        value={fill.color}
        defaultColor={theme.colors.paper}
        onChange={color => changeFill({color})}
      />
      <Slider
        label={t('style.opacity')}
        min={0}
        max={1}
        step={0.05}
        value={fill.opacity}
        formatValue={formatPercent}
        onChange={opacity => changeFill({opacity})}
      />
      <SignField
        label={t('style.pattern')}
        kind="area"
        code={fill.pattern}
        placeholder={t('style.chooseSign')}
        onPick={sign => onChange(applySign(style, sign))}
        onClear={() => changeFill({pattern: null})}
      />
      {fill.pattern && (
        <ColorField
          label={t('style.patternColor')}
          value={fill.patternColor}
          onChange={patternColor => changeFill({patternColor})}
        />
      )}
    </>
  );
}

function SymbolFields({style, onChange}: StyleProps) {
  const {t} = useTranslation('cartography');
  const {symbol} = style;
  const changeSymbol = (patch: Partial<Style['symbol']>) =>
    onChange({...style, symbol: {...symbol, ...patch}});
  return (
    <>
      <SignField
        label={t('style.sign')}
        kind="point"
        code={symbol.code}
        placeholder={t('style.chooseSign')}
        onPick={sign => onChange(applySign(style, sign))}
        onClear={() => changeSymbol({code: null})}
      />
      <ColorField
        label={t('color')}
        value={symbol.color}
        onChange={color => changeSymbol({color})}
      />
      <Slider
        label={t('size')}
        min={2}
        max={64}
        step={1}
        value={symbol.size}
        onChange={size => changeSymbol({size})}
      />
      <Slider
        label={t('style.rotation')}
        min={0}
        max={355}
        step={5}
        value={((symbol.rotation % 360) + 360) % 360}
        formatValue={degrees => `${degrees}°`}
        onChange={rotation => changeSymbol({rotation})}
      />
      <OptionalColorField
        switchLabel={t('style.outlined')}
        label={t('style.outlineColor')}
        value={symbol.outlineColor}
        defaultColor={theme.colors.paper}
        onChange={outlineColor => changeSymbol({outlineColor})}
      />
    </>
  );
}

export function StylePartFields({part, style, onChange}: StyleProps & {part: StylePart}) {
  const changePart = (patch: object) => onChange({...style, [part]: {...style[part], ...patch}});
  switch (part) {
    case 'fill':
      return <FillFields style={style} onChange={onChange} />;
    case 'symbol':
      return <SymbolFields style={style} onChange={onChange} />;
    case 'text':
      return <TextStyleFields value={style.text} onChange={changePart} />;
    default:
      return <StrokeFields key={part} value={style[part]} onChange={changePart} />;
  }
}
