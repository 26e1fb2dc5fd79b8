import Check from 'lucide-react-native/icons/check';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Field} from '../../../model/feature';
import type {VectorLayer} from '../../../model/layer';
import type {Swatch} from '../../../model/legend/swatch';
import {getCategoryColor, THEME_RAMPS} from '../../../model/thematic/palettes';
import {createNotNumericError, isNumericField} from '../../../model/thematic/themeFields';
import {
  getFieldCountRange,
  isThemeTypeAvailable,
  THEME_TYPES,
} from '../../../model/thematic/themeRules';
import type {ThemeType} from '../../../model/thematicLayer';
import {theme} from '../../../theme';
import {ErrorCard, Icon, ListGroup, ListRow, Text} from '../../controls';
import {describeFeatureCount} from '../../layers/describeLayer';
import {describeFieldType} from '../../table/attributeText';
import {LayerSwatch} from '../LayerSwatch';
import {SwatchView} from '../SwatchView';
import type {ThemeChoice} from './useThemeWizard';

const SAMPLE_COLORS = [0, 1, 2].map(getCategoryColor);
const TYPE_SWATCHES: Record<ThemeType, Swatch> = {
  ranges: {type: 'colors', colors: THEME_RAMPS.orangeRed},
  individual: {type: 'colors', colors: SAMPLE_COLORS},
  symbols: {type: 'pie', colors: [getCategoryColor(4)]},
  bars: {type: 'bars', colors: SAMPLE_COLORS},
  pies: {type: 'pie', colors: SAMPLE_COLORS},
  dotDensity: {type: 'dots', color: getCategoryColor(9), size: 4},
};

interface StepProps {
  choice: ThemeChoice;
  onChange(patch: Partial<ThemeChoice>): void;
}

function getChoiceProps(isChosen: boolean) {
  const accessory = isChosen ? <Icon icon={Check} color="activeText" /> : undefined;
  return {role: 'radio' as const, checked: isChosen, selected: isChosen, accessory};
}

export function LayerStep({layers, choice, onChange}: StepProps & {layers: VectorLayer[]}) {
  return (
    <ListGroup>
      {layers.map(layer => (
        <ListRow
          key={layer.id}
          {...getChoiceProps(layer.id === choice.baseLayerId)}
          title={layer.name}
          subtitle={describeFeatureCount(layer)}
          leading={<LayerSwatch layer={layer} />}
          onPress={() => onChange({baseLayerId: layer.id})}
        />
      ))}
    </ListGroup>
  );
}

export function TypeStep({layer, choice, onChange}: StepProps & {layer: VectorLayer}) {
  const {t} = useTranslation(['cartography', 'shell']);
  return (
    <ListGroup>
      {THEME_TYPES.map(type => {
        const isAvailable = isThemeTypeAvailable(type, layer);
        return (
          <ListRow
            key={type}
            {...getChoiceProps(type === choice.type)}
            title={t(`shell:layers.themes.${type}`)}
            subtitle={t(isAvailable ? `thematic.types.${type}` : 'thematic.needsPolygons')}
            leading={<SwatchView swatch={TYPE_SWATCHES[type]} width={32} />}
            disabled={!isAvailable}
            onPress={() => onChange({type})}
          />
        );
      })}
    </ListGroup>
  );
}

/** Usable fields come first. A tap on another one shows, under its row, why it is refused. */
export function FieldsStep({layer, choice, onChange}: StepProps & {layer: VectorLayer}) {
  const {t} = useTranslation('cartography');
  const [refusedField, setRefusedField] = useState<Field | null>(null);
  const {type, columns} = choice;
  const {min, max} = getFieldCountRange(type);
  const isUsable = (field: Field) => type === 'individual' || isNumericField(field);
  const usableFields = layer.fields.filter(isUsable);
  const otherFields = layer.fields.filter(field => !isUsable(field));

  function toggleField({column}: Field): void {
    setRefusedField(null);
    const otherColumns = max === 1 ? [] : columns.filter(other => other !== column);
    const isRemoved = max > 1 && columns.includes(column);
    onChange({columns: isRemoved ? otherColumns : [...otherColumns, column]});
  }

  const prompt = max === 1 ? t('thematic.chooseField') : t('thematic.chooseFields', {min, max});
  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {usableFields.length > 0 ? prompt : t('thematic.noUsableFields')}
      </Text>
      {usableFields.length > 0 && (
        <ListGroup>
          {usableFields.map(field => (
            <ListRow
              key={field.column}
              {...getChoiceProps(columns.includes(field.column))}
              role={max === 1 ? 'radio' : 'checkbox'}
              title={field.name}
              subtitle={describeFieldType(field)}
              disabled={max > 1 && columns.length === max && !columns.includes(field.column)}
              onPress={() => toggleField(field)}
            />
          ))}
        </ListGroup>
      )}
      {otherFields.length > 0 && (
        <ListGroup title={t('thematic.otherFields')}>
          {otherFields.map(field => (
            <Fragment key={field.column}>
              <ListRow
                title={field.name}
                value={describeFieldType(field)}
                onPress={() => setRefusedField(field)}
              />
              {field === refusedField && (
                <View style={styles.refusal}>
                  <ErrorCard error={createNotNumericError(field)} />
                </View>
              )}
            </Fragment>
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({refusal: {padding: theme.spacing.sm, paddingTop: 0}});
