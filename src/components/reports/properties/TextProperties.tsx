import {useTranslation} from 'react-i18next';
import {ListGroup, SegmentedTabs, SwitchRow, TextField} from '../../controls';
import {FontSizeStepper} from './FontSizeStepper';
import type {PropertiesProps} from './PropertiesProps';

const ALIGNMENTS = ['left', 'center', 'right'] as const;

export function TextProperties({frame: {props}, onChange}: PropertiesProps<'title' | 'text'>) {
  const {t} = useTranslation('reports');
  return (
    <>
      <TextField
        multiline
        label={t('text.content')}
        value={props.text}
        onChangeText={text => onChange({text})}
      />
      <SegmentedTabs
        label={t('text.alignment')}
        options={ALIGNMENTS.map(value => ({value, label: t(`text.${value}`)}))}
        value={props.align}
        onChange={align => onChange({align})}
      />
      <FontSizeStepper value={props.fontSize} onChange={onChange} />
      <ListGroup>
        <SwitchRow
          title={t('text.bold')}
          value={props.isBold}
          onChange={isBold => onChange({isBold})}
        />
      </ListGroup>
    </>
  );
}
