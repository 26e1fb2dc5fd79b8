import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {formatNumber, formatPosition} from '../../../i18n';
import type {Crs} from '../../../model/projections/crs';
import type {ControlPoint} from '../../../model/raster/geoTransform';
import {getRootMeanSquare, type Placement} from '../../../model/raster/placement';
import {useStore} from '../../../stores/context/useStore';
import {settingsStore} from '../../../stores/shell/settingsStore';
import {Column, IconButton, ListGroup, ListRow, Tag, Text} from '../../controls';

/** A larger residual suggests a misplaced point. */
const SUSPECT_RESIDUAL_PIXELS = 3;

interface ControlPointListProps {
  points: ControlPoint[];
  placement: Placement;
  crs: Crs;
  /** Says how to add the first point. */
  emptyHint: string;
  onEdit(index: number): void;
  onRemove(index: number): void;
}

function formatResidual(pixels: number): string {
  return formatNumber(pixels, {minimumFractionDigits: 1, maximumFractionDigits: 1});
}

export function ControlPointList({
  points,
  placement,
  crs,
  emptyHint,
  onEdit,
  onRemove,
}: ControlPointListProps) {
  const {t} = useTranslation('raster');
  const coordinateFormat = useStore(settingsStore, state => state.coordinateFormat);
  const residuals = placement.state === 'fitted' ? placement.residuals : null;

  function getStatus(): string {
    if (residuals) {
      return t('placement.meanError', {error: formatResidual(getRootMeanSquare(residuals))});
    }
    if (placement.state === 'tooFewPoints') {
      return points.length === 0 ? emptyHint : t('placement.needsMore');
    }
    return t(placement.state === 'collinear' ? 'placement.collinear' : 'placement.exact');
  }

  return (
    <Column gap="sm">
      <Text
        role="status"
        variant="secondary"
        color={placement.state === 'collinear' ? 'warning' : 'textSecondary'}
      >
        {getStatus()}
      </Text>
      {points.length > 0 && (
        <ListGroup>
          {points.map(({x, y}, index) => (
            <ListRow
              key={index}
              title={t('placement.point', {number: index + 1})}
              subtitle={formatPosition([x, y], crs, coordinateFormat).replace('  ', '\n')}
              accessory={
                residuals && (
                  <Tag
                    label={t('placement.residual', {error: formatResidual(residuals[index])})}
                    tone={residuals[index] > SUSPECT_RESIDUAL_PIXELS ? 'warning' : 'success'}
                  />
                )
              }
              trailing={
                <IconButton
                  variant="plain"
                  icon={Trash2}
                  label={t('placement.removePoint', {number: index + 1})}
                  onPress={() => onRemove(index)}
                />
              }
              onPress={() => onEdit(index)}
            />
          ))}
        </ListGroup>
      )}
    </Column>
  );
}
