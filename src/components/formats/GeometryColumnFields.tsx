import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {PreviewColumn, SourcePreview} from '../../model/protocol/formats';
import {IconButton, Row, SegmentedTabs, SelectField} from '../controls';

type GeometryColumns = SourcePreview['geometryColumns'];

interface GeometryColumnFieldsProps {
  columns: PreviewColumn[];
  value: GeometryColumns;
  onChange(value: NonNullable<GeometryColumns>): void;
}

function createOptions(columns: PreviewColumn[]) {
  return columns.map(({name, example}) => ({value: name, label: name, description: example}));
}

function CoordinateColumnFields({columns, value, onChange}: GeometryColumnFieldsProps) {
  const {t} = useTranslation('formats');
  // Holds the first of the two choices, which alone is no value yet.
  const [draft, setDraft] = useState<{x?: string; y?: string}>({});
  const {x, y} = value && 'x' in value ? value : draft;

  function chooseColumns(next: {x?: string; y?: string}) {
    // Choosing the other axis's column exchanges the two.
    const pair = next.x === next.y ? {x: y, y: x} : next;
    setDraft(pair);
    if (pair.x && pair.y) {
      onChange({x: pair.x, y: pair.y});
    }
  }

  const options = createOptions(columns.filter(column => !column.holdsWkt));
  return (
    <Row style={styles.row}>
      <SelectField
        label={t('axes.easting')}
        options={options}
        value={x ?? null}
        onChange={name => chooseColumns({x: name, y})}
        style={styles.field}
      />
      <IconButton
        icon={ArrowLeftRight}
        label={t('axes.swap')}
        disabled={!x || !y}
        onPress={() => chooseColumns({x: y, y: x})}
      />
      <SelectField
        label={t('axes.northing')}
        options={options}
        value={y ?? null}
        onChange={name => chooseColumns({x, y: name})}
        style={styles.field}
      />
    </Row>
  );
}

/** Chooses the two coordinate columns of a table, or its WKT column where it has one. */
export function GeometryColumnFields(props: GeometryColumnFieldsProps) {
  const {columns, value, onChange} = props;
  const {t} = useTranslation('formats');
  const wktName = value && 'wkt' in value ? value.wkt : null;
  const wktColumns = columns.filter(column => column.holdsWkt || column.name === wktName);
  const otherColumns = columns.filter(column => !wktColumns.includes(column));
  return (
    <>
      {wktColumns.length > 0 && otherColumns.length >= 2 && (
        <SegmentedTabs
          label={t('axes.geometry')}
          options={[
            {value: 'wkt', label: t('axes.wkt')},
            {value: 'coordinates', label: t('axes.coordinates')},
          ]}
          value={wktName ? 'wkt' : 'coordinates'}
          onChange={kind =>
            onChange(
              kind === 'wkt'
                ? {wkt: wktColumns[0].name}
                : {x: otherColumns[0].name, y: otherColumns[1].name},
            )
          }
        />
      )}
      {wktName ? (
        <SelectField
          label={t('axes.wktColumn')}
          options={createOptions(wktColumns)}
          value={wktName}
          onChange={wkt => onChange({wkt})}
        />
      ) : (
        <CoordinateColumnFields {...props} />
      )}
    </>
  );
}

const styles = StyleSheet.create({row: {alignItems: 'flex-end'}, field: {flex: 1}});
