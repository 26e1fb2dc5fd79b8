import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {legendTexts} from '../../../i18n/legendTexts';
import {countThemeDots, type NumericSummary} from '../../../model/protocol/thematic';
import {findDotValueError, suggestDotValue} from '../../../model/thematic/themeRules';
import type {DotDensityTheme, Theme} from '../../../model/thematicLayer';
import {useWorkspaceContext} from '../../../stores/context/useStore';
import {Button, ColorField, ErrorCard, NumberField, Slider, useLatestResult} from '../../controls';

interface DotDensityFieldsProps {
  layerId: string;
  theme: DotDensityTheme;
  summary: NumericSummary;
  onChange(theme: Theme): void;
}

export function DotDensityFields({layerId, theme, summary, onChange}: DotDensityFieldsProps) {
  const {t} = useTranslation('cartography');
  const {engine} = useWorkspaceContext();
  const {column, dotValue} = theme;
  const refusal = dotValue > 0 ? findDotValueError(dotValue, summary) : null;
  const isValid = dotValue > 0 && !refusal;
  const countDots = useCallback(
    async () => (isValid ? engine.call(countThemeDots, {layerId, column, dotValue}) : undefined),
    [engine, layerId, column, dotValue, isValid],
  );
  const dotCount = useLatestResult(countDots).value;
  const suggestedValue = suggestDotValue(summary);
  return (
    <>
      <NumberField
        label={t('thematic.dotValue')}
        value={Number.isNaN(dotValue) ? null : dotValue}
        error={dotValue > 0 ? null : t('thematic.dotValueRequired')}
        hint={dotCount === undefined ? undefined : t('thematic.dotCount', {count: dotCount})}
        onChange={value => onChange({...theme, dotValue: value ?? NaN})}
      />
      <ErrorCard error={refusal}>
        <Button
          compact
          variant="secondary"
          label={t('thematic.useDotValue', {value: legendTexts.formatValue(suggestedValue)})}
          onPress={() => onChange({...theme, dotValue: suggestedValue})}
        />
      </ErrorCard>
      <ColorField
        label={t('color')}
        value={theme.color}
        onChange={color => onChange({...theme, color})}
      />
      <Slider
        label={t('size')}
        min={1}
        max={8}
        step={0.5}
        value={theme.size}
        onChange={size => onChange({...theme, size})}
      />
    </>
  );
}
