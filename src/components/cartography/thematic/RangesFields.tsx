import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {VectorLayer} from '../../../model/layer';
import {MAX_CLASS_COUNT, MIN_CLASS_COUNT} from '../../../model/limits';
import type {NumericSummary} from '../../../model/protocol/thematic';
import {
  addBreak,
  encloseBounds,
  isBoundValid,
  removeBreak,
  setBreaks,
} from '../../../model/thematic/themeRules';
import type {ClassificationMethod, RangesTheme, Theme} from '../../../model/thematicLayer';
import {thematicStore} from '../../../stores/cartography/thematicStore';
import {useStore} from '../../../stores/context/useStore';
import {theme as appTheme} from '../../../theme';
import {Banner, Column, NumberField, Row, SegmentedTabs, Stepper, useToast} from '../../controls';
import {ClassList} from './ClassList';
import {Histogram} from './Histogram';
import {ThemeRampPicker} from './ThemeRampPicker';

const METHODS: ClassificationMethod[] = ['equal', 'quantile', 'natural', 'manual'];

interface RangesFieldsProps {
  layer: VectorLayer;
  theme: RangesTheme;
  /** `theme`, or the last one before a bound became invalid. */
  validTheme: RangesTheme;
  summary: NumericSummary;
  onChange(theme: Theme): void;
}

function BoundFields({theme, summary, onChange}: RangesFieldsProps) {
  const {t} = useTranslation(['cartography', 'common']);
  const bounds = theme.breaks.slice(1, -1);

  function changeBound(changedIndex: number, value: number | null): void {
    const nextBounds = bounds.map((bound, index) =>
      index === changedIndex ? value ?? NaN : bound,
    );
    onChange({...theme, breaks: encloseBounds(nextBounds, summary)});
  }

  return (
    <Row wrap style={styles.bounds}>
      {bounds.map((bound, index) => {
        const isMissing = Number.isNaN(bound);
        const problem = t(isMissing ? 'common:numberRequired' : 'thematic.boundTooLow');
        return (
          <NumberField
            key={index}
            signed
            label={t('thematic.bound', {classNumber: index + 1})}
            value={isMissing ? null : bound}
            error={isBoundValid(theme.breaks, index + 1) ? null : problem}
            onChange={value => changeBound(index, value)}
            style={styles.bound}
          />
        );
      })}
    </Row>
  );
}

export function RangesFields(props: RangesFieldsProps) {
  const {layer, theme, validTheme, summary, onChange} = props;
  const {t} = useTranslation('cartography');
  const toast = useToast();
  const classify = useStore(thematicStore, state => state.classify);
  const [request, setRequest] = useState({
    method: theme.method,
    classCount: Math.max(MIN_CLASS_COUNT, theme.colors.length),
  });
  const [settledRequest, setSettledRequest] = useState(request);
  const latestRequest = useRef(request);
  const isManual = request.method === 'manual';
  const isSettled = settledRequest === request;

  function reclassify(patch: Partial<typeof request>): void {
    const next = {...request, ...patch};
    latestRequest.current = next;
    setRequest(next);
    classify(layer.id, {...validTheme, method: next.method}, next.classCount).then(nextTheme => {
      if (latestRequest.current === next) {
        setSettledRequest(next);
        onChange(nextTheme);
      }
    }, toast.showError);
  }

  function resizeManualClasses(classCount: number): void {
    const resize = classCount > theme.colors.length ? addBreak : removeBreak;
    onChange(setBreaks(theme, resize(theme.breaks)));
  }

  const changeColors = (colors: string[]) => onChange(setBreaks({...theme, colors}, theme.breaks));
  return (
    <Column gap="md" aria-busy={!isSettled}>
      <SegmentedTabs
        label={t('thematic.method')}
        options={METHODS.map(value => ({value, label: t(`thematic.methods.${value}`)}))}
        value={request.method}
        onChange={method =>
          reclassify(
            isManual
              ? {method, classCount: Math.max(MIN_CLASS_COUNT, theme.colors.length)}
              : {method},
          )
        }
      />
      <Stepper
        label={t('thematic.classCount')}
        min={MIN_CLASS_COUNT}
        max={MAX_CLASS_COUNT}
        value={isManual ? theme.colors.length : request.classCount}
        onChange={classCount =>
          isManual ? resizeManualClasses(classCount) : reclassify({classCount})
        }
      />
      {isManual && <BoundFields {...props} />}
      {!isManual && isSettled && theme.colors.length < request.classCount && (
        <Banner
          rounded
          tone="info"
          message={t('thematic.fewValues', {count: theme.colors.length})}
        />
      )}
      <ThemeRampPicker colors={theme.colors} onChange={changeColors} />
      <ClassList
        layer={layer}
        theme={validTheme}
        colors={validTheme.colors}
        onChange={changeColors}
      >
        <Histogram summary={summary} theme={validTheme} />
      </ClassList>
    </Column>
  );
}

const styles = StyleSheet.create({
  bounds: {rowGap: appTheme.spacing.sm, alignItems: 'flex-start'},
  bound: {flexBasis: '45%', flexGrow: 1},
});
