import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Layer} from '../../model/layer';
import {Card, Divider, FieldFrame, NumberField, Row, Section, SwitchRow, Column} from '../controls';
import {OpacitySlider} from './OpacitySlider';
import {useLayerActions} from './useLayerActions';

type ScaleRange = Layer['scaleRange'];

function isScaleRangeValid({min, max}: ScaleRange): boolean {
  return (min === null || min > 0) && (max ?? Infinity) > (min ?? 0);
}

export function LayerDisplaySection({layer}: {layer: Layer}) {
  const {t} = useTranslation('shell');
  const {updateLayer} = useLayerActions(layer);
  const [scaleRange, setScaleRange] = useState(layer.scaleRange);

  function changeScaleRange(patch: Partial<ScaleRange>) {
    const nextRange = {...scaleRange, ...patch};
    setScaleRange(nextRange);
    if (isScaleRangeValid(nextRange)) {
      updateLayer({scaleRange: nextRange});
    }
  }

  return (
    <Section title={t('properties.display')}>
      <Card padded={false}>
        <SwitchRow
          title={t('properties.visible')}
          value={layer.visible}
          onChange={visible => updateLayer({visible})}
        />
        <Divider />
        <Column gap="xs" style={styles.fields}>
          <OpacitySlider layer={layer} />
          <FieldFrame
            hideLabel
            label={t('properties.scaleRange')}
            hint={t('properties.scaleRange')}
            error={isScaleRangeValid(scaleRange) ? null : t('properties.scaleRangeInvalid')}
          >
            <Row gap="md" style={styles.scales}>
              <NumberField
                label={t('properties.largestScale')}
                placeholder={t('properties.anyScale')}
                value={scaleRange.min}
                onChange={min => changeScaleRange({min})}
                style={styles.scale}
              />
              <NumberField
                label={t('properties.smallestScale')}
                placeholder={t('properties.anyScale')}
                value={scaleRange.max}
                onChange={max => changeScaleRange({max})}
                style={styles.scale}
              />
            </Row>
          </FieldFrame>
        </Column>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: {padding: 14},
  scales: {alignItems: 'flex-start'},
  scale: {flex: 1},
});
