import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Crs} from '../../../model/projections/crs';
import {getCrsName} from '../../../model/projections/displayName';
import type {ControlPoint} from '../../../model/raster/geoTransform';
import {getLanguage} from '../../../i18n';
import {theme} from '../../../theme';
import {Button, NumberField, Row, Sheet, useDialogs} from '../../controls';

const MAX_LATITUDE = 90;

export type ControlPointInput = Record<keyof ControlPoint, number | null>;

interface ControlPointSheetProps {
  title: string;
  crs: Crs;
  initialInput: ControlPointInput;
  onSubmit(point: ControlPoint): void;
  onClose(): void;
}

/** Types or corrects the image position and the coordinates of one control point. */
export function ControlPointSheet({
  title,
  crs,
  initialInput,
  onSubmit,
  onClose,
}: ControlPointSheetProps) {
  const {t} = useTranslation('raster');
  const {t: tCommon} = useTranslation();
  const dialogs = useDialogs();
  const [input, setInput] = useState(initialInput);
  const {column, row, x, y} = input;
  const isGeographic = crs.kind === 'geographic';
  const isLatitudeInvalid = isGeographic && Math.abs(y ?? 0) > MAX_LATITUDE;
  const point =
    column === null || row === null || x === null || y === null || isLatitudeInvalid
      ? null
      : {column, row, x, y};

  async function closeSheet(): Promise<void> {
    if (input === initialInput || (await dialogs.confirmDiscard())) {
      onClose();
    }
  }

  function renderField(key: keyof ControlPoint, label: string, error?: string) {
    return (
      <NumberField
        mono
        signed
        label={label}
        value={input[key]}
        error={error}
        onChange={value => setInput({...input, [key]: value})}
        style={styles.field}
      />
    );
  }

  return (
    <Sheet
      title={title}
      subtitle={getCrsName(crs, getLanguage())}
      onClose={closeSheet}
      footer={
        <Button
          grow
          label={tCommon('done')}
          disabled={!point}
          onPress={() => point && onSubmit(point)}
        />
      }
    >
      <Row style={styles.fields}>
        {renderField('x', t(isGeographic ? 'placement.longitude' : 'placement.easting'))}
        {renderField(
          'y',
          t(isGeographic ? 'placement.latitude' : 'placement.northing'),
          isLatitudeInvalid ? t('placement.invalidLatitude') : undefined,
        )}
      </Row>
      <Row style={styles.fields}>
        {renderField('column', t('placement.column'))}
        {renderField('row', t('placement.row'))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: {alignItems: 'flex-start', gap: theme.spacing.md},
  field: {flex: 1},
});
