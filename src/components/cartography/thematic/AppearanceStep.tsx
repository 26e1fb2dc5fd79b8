import {useTranslation} from 'react-i18next';
import type {VectorLayer} from '../../../model/layer';
import type {NumericSummary} from '../../../model/protocol/thematic';
import {MAX_CATEGORY_COUNT} from '../../../model/thematic/palettes';
import {OTHER_VALUES_COLOR} from '../../../model/thematic/themeRules';
import type {
  BarsTheme,
  IndividualTheme,
  PiesTheme,
  SymbolsTheme,
  Theme,
} from '../../../model/thematicLayer';
import {Banner, Card, ColorField, Slider, SwitchRow, Text} from '../../controls';
import {SignField} from '../signs/SignField';
import {ClassList} from './ClassList';
import {DotDensityFields} from './DotDensityFields';
import {RangesFields} from './RangesFields';
import type {ThemeDraft} from './useThemeWizard';

interface FieldsProps<Kind extends Theme> {
  layer: VectorLayer;
  theme: Kind;
  summary: NumericSummary;
  onChange(theme: Theme): void;
}

function IndividualFields({layer, theme, onChange}: Omit<FieldsProps<IndividualTheme>, 'summary'>) {
  const {t} = useTranslation('cartography');
  const {categories, otherColor} = theme;
  const colors = [...categories.map(({color}) => color), ...(otherColor ? [otherColor] : [])];
  const changeColors = (nextColors: string[]) =>
    onChange({
      ...theme,
      categories: categories.map(({value}, index) => ({value, color: nextColors[index]})),
      otherColor: nextColors[categories.length] ?? null,
    });
  return (
    <>
      {categories.length === MAX_CATEGORY_COUNT && (
        <Banner
          rounded
          tone="info"
          message={t('thematic.manyValues', {limit: MAX_CATEGORY_COUNT})}
        />
      )}
      <ClassList layer={layer} theme={theme} colors={colors} onChange={changeColors} />
      <Card padded={false}>
        <SwitchRow
          title={t('thematic.showOthers')}
          subtitle={t('thematic.showOthersHint')}
          value={otherColor !== null}
          onChange={isOn => onChange({...theme, otherColor: isOn ? OTHER_VALUES_COLOR : null})}
        />
      </Card>
    </>
  );
}

function SizeSlider({theme, onChange}: FieldsProps<BarsTheme | PiesTheme | SymbolsTheme>) {
  const {t} = useTranslation('cartography');
  return (
    <Slider
      label={t('thematic.maxSize')}
      min={12}
      max={80}
      step={2}
      value={theme.size}
      onChange={size => onChange({...theme, size})}
    />
  );
}

function ChartFields(props: FieldsProps<BarsTheme | PiesTheme>) {
  const {layer, theme, summary, onChange} = props;
  const {t} = useTranslation('cartography');
  const changeColors = (colors: string[]) =>
    onChange({
      ...theme,
      series: theme.series.map(({column}, index) => ({column, color: colors[index]})),
    });
  return (
    <>
      <ClassList
        layer={layer}
        theme={theme}
        colors={theme.series.map(({color}) => color)}
        onChange={changeColors}
      />
      <SizeSlider {...props} />
      {theme.type === 'pies' && (
        <Card padded={false}>
          <SwitchRow
            title={t('thematic.sizeByTotal')}
            value={theme.referenceValue !== null}
            onChange={isOn =>
              onChange({...theme, referenceValue: isOn ? summary.maxTotal || 1 : null})
            }
          />
        </Card>
      )}
    </>
  );
}

function SymbolsFields(props: FieldsProps<SymbolsTheme>) {
  const {theme, summary, onChange} = props;
  const {t} = useTranslation('cartography');
  const hasNegatives = summary.min < 0;
  return (
    <>
      <SignField
        label={t('style.sign')}
        kind="point"
        code={theme.code}
        placeholder={t('style.chooseSign')}
        onPick={({code}) => onChange({...theme, code})}
        onClear={() => onChange({...theme, code: null})}
      />
      <SizeSlider {...props} />
      <ColorField
        label={t('color')}
        value={theme.color}
        onChange={color =>
          onChange({...theme, color, negativeColor: hasNegatives ? theme.negativeColor : color})
        }
      />
      {hasNegatives && (
        <ColorField
          label={t('thematic.negativeColor')}
          value={theme.negativeColor}
          onChange={negativeColor => onChange({...theme, negativeColor})}
        />
      )}
    </>
  );
}

interface AppearanceStepProps {
  layer: VectorLayer;
  draft: ThemeDraft;
  onChange(theme: Theme): void;
}

function ThemeFields({layer, draft: {theme, validTheme, summary}, onChange}: AppearanceStepProps) {
  if (theme.type === 'individual') {
    return <IndividualFields layer={layer} theme={theme} onChange={onChange} />;
  }
  if (!summary) {
    return null;
  }
  const common = {layer, summary, onChange};
  switch (theme.type) {
    case 'ranges':
      return (
        <RangesFields
          {...common}
          theme={theme}
          validTheme={validTheme.type === 'ranges' ? validTheme : theme}
        />
      );
    case 'symbols':
      return <SymbolsFields {...common} theme={theme} />;
    case 'dotDensity':
      return (
        <DotDensityFields layerId={layer.id} theme={theme} summary={summary} onChange={onChange} />
      );
    default:
      return <ChartFields {...common} theme={theme} />;
  }
}

/** The classes and colors of a theme, and which values it leaves out. */
export function AppearanceStep(props: AppearanceStepProps) {
  const {t} = useTranslation('cartography');
  const {theme, summary} = props.draft;
  const dropsNegatives = theme.type === 'pies' || theme.type === 'dotDensity';
  const notes = [
    summary && summary.nullCount > 0 && t('thematic.nulls', {nullCount: summary.nullCount}),
    summary && summary.min < 0 && dropsNegatives && t('thematic.negativesDropped'),
  ].filter(Boolean);
  return (
    <>
      <ThemeFields {...props} />
      {notes.length > 0 && (
        <Text variant="secondary" color="textSecondary">
          {notes.join(' ')}
        </Text>
      )}
    </>
  );
}
