import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatNumber} from '../../i18n';
import {IconButton} from './IconButton';
import {Row} from './Stack';
import {Text} from './Text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
  formatValue?(value: number): string;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  formatValue = formatNumber,
}: StepperProps) {
  const {t} = useTranslation();
  const changeBy = (delta: number) =>
    onChange(Math.min(max, Math.max(min, Number((value + delta).toPrecision(12)))));
  return (
    <Row gap="xs">
      <Text style={styles.label}>{label}</Text>
      <IconButton
        icon={Minus}
        label={t('decrease', {label})}
        disabled={value <= min}
        onPress={() => changeBy(-step)}
      />
      <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon={Plus}
        label={t('increase', {label})}
        disabled={value >= max}
        onPress={() => changeBy(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({label: {flex: 1}, value: {minWidth: 40}});
