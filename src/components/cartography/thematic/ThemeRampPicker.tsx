import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {
  findRamp,
  getClassColors,
  THEME_RAMP_NAMES,
  THEME_RAMPS,
} from '../../../model/thematic/palettes';
import {IconButton, Row} from '../../controls';
import {RampOption} from '../../raster/RampPicker';

interface ThemeRampPickerProps {
  colors: string[];
  onChange(colors: string[]): void;
}

export function ThemeRampPicker({colors, onChange}: ThemeRampPickerProps) {
  const {t} = useTranslation('cartography');
  const ramp = findRamp(colors);
  const isReversed = ramp?.isReversed ?? false;
  return (
    <Row gap="xs">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        role="radiogroup"
        aria-label={t('thematic.ramp')}
      >
        {THEME_RAMP_NAMES.map(name => (
          <RampOption
            key={name}
            label={t(`thematic.ramps.${name}`)}
            colors={getClassColors({name, isReversed}, THEME_RAMPS[name].length)}
            selected={name === ramp?.name}
            onPress={() => onChange(getClassColors({name, isReversed}, colors.length))}
            style={styles.option}
          />
        ))}
      </ScrollView>
      <IconButton
        icon={ArrowLeftRight}
        label={t('thematic.reverseRamp')}
        active={isReversed}
        onPress={() => onChange([...colors].reverse())}
      />
    </Row>
  );
}

const styles = StyleSheet.create({option: {width: 84}});
