import {useTranslation} from 'react-i18next';
import {isVectorLayer} from '../../../model/layer';
import {formatName} from '../../../model/sql/names';
import {useStore} from '../../../stores/context/useStore';
import {listDefaultColumns} from '../../../stores/reports/createFrames';
import {workspaceStore} from '../../../stores/workspace/workspaceStore';
import {
  CheckboxRow,
  ListGroup,
  Section,
  SegmentedTabs,
  SelectField,
  TextField,
} from '../../controls';
import {FontSizeStepper} from './FontSizeStepper';
import type {PropertiesProps} from './PropertiesProps';

const SOURCES = ['layer', 'selection', 'query'] as const;

export function TableProperties({frame: {props}, onChange}: PropertiesProps<'table'>) {
  const {t} = useTranslation('reports');
  const layers = useStore(workspaceStore, state => state.layers).filter(isVectorLayer);
  const layer = layers.find(({id}) => id === props.layerId);

  /** A first query starts from the fields that the table has shown. */
  function setSource(source: typeof props.source): void {
    const fields = layer?.fields.filter(field => props.columns.includes(field.column)) ?? [];
    const names = fields.map(field => formatName(field.name)).join(', ');
    const startsQuery = source === 'query' && !props.sql && layer && names;
    onChange({
      source,
      sql: startsQuery ? `SELECT ${names} FROM ${formatName(layer.name)}` : props.sql,
    });
  }

  function setColumnShown(column: string, isShown: boolean): void {
    const otherColumns = props.columns.filter(other => other !== column);
    onChange({columns: isShown ? [...otherColumns, column] : otherColumns});
  }

  return (
    <>
      <SegmentedTabs
        label={t('table.source')}
        options={SOURCES.map(value => ({value, label: t(`table.sources.${value}`)}))}
        value={props.source}
        onChange={setSource}
      />
      {props.source === 'query' ? (
        <TextField
          mono
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          label={t('table.query')}
          value={props.sql}
          onChangeText={sql => onChange({sql})}
        />
      ) : (
        <SelectField
          label={t('table.layer')}
          options={layers.map(({id, name}) => ({value: id, label: name}))}
          value={layer?.id ?? null}
          onChange={layerId =>
            onChange({layerId, columns: listDefaultColumns(layers.find(({id}) => id === layerId))})
          }
        />
      )}
      <FontSizeStepper value={props.fontSize} onChange={onChange} />
      {props.source !== 'query' && layer && (
        <Section title={t('table.fields')}>
          <ListGroup>
            {layer.fields.map(({column, name}) => (
              <CheckboxRow
                key={column}
                title={name}
                value={props.columns.includes(column)}
                onChange={isShown => setColumnShown(column, isShown)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
