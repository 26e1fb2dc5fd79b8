import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {constrainBox} from '../../../model/reports/frameGeometry';
import {MIN_FRAME_SIZE_MM, type Box} from '../../../model/reports/report';
import {Row, Section} from '../../controls';
import {RangeField} from './RangeField';

interface BoxFieldsProps {
  box: Box;
  page: Box;
  onChange(box: Box): void;
}

/** The exact position and size of a frame, in millimeters. */
export function BoxFields({box, page, onChange}: BoxFieldsProps) {
  const {t} = useTranslation('reports');
  const renderField = (key: keyof Box, min: number, max: number) => (
    <RangeField
      label={t(`box.${key}`)}
      suffix={t('millimeters')}
      value={Number(box[key].toFixed(1))}
      min={min}
      max={Number(max.toFixed(1))}
      style={styles.field}
      onChange={value => onChange(constrainBox({...box, [key]: value}, page))}
    />
  );
  return (
    <Section title={t('box.title')}>
      <Row style={styles.row}>
        {renderField('x', 0, page.width - box.width)}
        {renderField('y', 0, page.height - box.height)}
      </Row>
      <Row style={styles.row}>
        {renderField('width', MIN_FRAME_SIZE_MM, page.width - box.x)}
        {renderField('height', MIN_FRAME_SIZE_MM, page.height - box.y)}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  field: {flex: 1},
});
