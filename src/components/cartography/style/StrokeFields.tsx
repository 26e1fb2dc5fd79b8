import {useTranslation} from 'react-i18next';
import {createDefaultStyle, createSolidStroke} from '../../../model/defaultStyle';
import type {StrokeStyle} from '../../../model/style';
import {theme} from '../../../theme';
import {ColorField, SelectField, Slider} from '../../controls';
import {OptionalColorField} from '../OptionalColorField';
import {SignField} from '../signs/SignField';
import {SwatchView} from '../SwatchView';

const DASHES = {
  solid: null,
  dashed: [6, 4],
  longDashed: [14, 5],
  dotted: [2, 3],
  dashDot: [10, 4, 2, 4],
  dashDotDot: [10, 4, 2, 4, 2, 4],
};
const DASH_NAMES = Object.keys(DASHES) as (keyof typeof DASHES)[];
const DEFAULT_CASING_WIDTH = 1;
const DEFAULT_MARKER = {size: 10, interval: 28};

function DashSwatch({dash}: {dash: number[] | null}) {
  const line = {...createSolidStroke(theme.colors.mapText, 2), dash};
  const style = {...createDefaultStyle(0), line};
  return (
    <SwatchView swatch={{type: 'style', geometryKind: 'line', style}} width={56} height={22} />
  );
}

interface StrokeFieldsProps {
  value: StrokeStyle;
  onChange(patch: Partial<StrokeStyle>): void;
}

export function StrokeFields({value, onChange}: StrokeFieldsProps) {
  const {t} = useTranslation('cartography');
  const {color, width, dash, casing, marker} = value;
  return (
    <>
      <SignField
        label={t('style.lineSign')}
        kind="line"
        code={null}
        placeholder={t('style.chooseSign')}
        onPick={sign => onChange({...sign.style?.line})}
      />
      <ColorField label={t('color')} value={color} onChange={next => onChange({color: next})} />
      <Slider
        label={t('style.width')}
        min={0}
        max={12}
        step={0.1}
        value={width}
        onChange={next => onChange({width: next})}
      />
      <SelectField
        label={t('style.dash')}
        placeholder={t('style.dashes.custom')}
        options={DASH_NAMES.map(name => ({
          value: name,
          label: t(`style.dashes.${name}`),
          leading: <DashSwatch dash={DASHES[name]} />,
        }))}
        value={DASH_NAMES.find(name => String(DASHES[name]) === String(dash)) ?? null}
        onChange={name => onChange({dash: DASHES[name]})}
      />
      <OptionalColorField
        switchLabel={t('style.casing')}
        label={t('style.casingColor')}
        value={casing?.color ?? null}
        defaultColor={theme.colors.mapText}
        onChange={next =>
          onChange({
            casing: next === null ? null : {width: DEFAULT_CASING_WIDTH, ...casing, color: next},
          })
        }
      />
      {casing && (
        <Slider
          label={t('style.casingWidth')}
          min={0.2}
          max={6}
          step={0.1}
          value={casing.width}
          onChange={next => onChange({casing: {...casing, width: next}})}
        />
      )}
      <SignField
        label={t('style.marker')}
        kind="point"
        code={marker?.code ?? null}
        placeholder={t('style.noMarker')}
        onPick={({code}) => onChange({marker: {...DEFAULT_MARKER, ...marker, code}})}
        onClear={() => onChange({marker: null})}
      />
      {marker && (
        <>
          <Slider
            label={t('style.markerSize')}
            min={4}
            max={48}
            step={1}
            value={marker.size}
            onChange={size => onChange({marker: {...marker, size}})}
          />
          <Slider
            label={t('style.markerInterval')}
            min={6}
            max={120}
            step={1}
            value={marker.interval}
            onChange={interval => onChange({marker: {...marker, interval}})}
          />
        </>
      )}
    </>
  );
}
