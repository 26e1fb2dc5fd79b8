import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {theme} from '../../theme';
import {COLOR_PALETTE} from '../../theme/colorPalette';
import {Button} from './Button';
import type {FieldFrameProps} from './FieldFrame';
import {PickerField} from './PickerField';
import {Sheet} from './Sheet';
import {Slider} from './Slider';
import {TextField} from './TextField';

const HEX_COLOR_PATTERN = /^#?([0-9a-f]{6})$/i;
/** Offset of each channel's two digits in `#rrggbb`. */
const CHANNELS = [
  {name: 'red', offset: 1},
  {name: 'green', offset: 3},
  {name: 'blue', offset: 5},
] as const;

interface ColorProps {
  /** `#rrggbb` */
  value: string;
  onChange(value: string): void;
}

function replaceChannel(color: string, offset: number, channelValue: number): string {
  return (
    color.slice(0, offset) + channelValue.toString(16).padStart(2, '0') + color.slice(offset + 2)
  );
}

function ColorSwatch({color}: {color: string}) {
  return <View style={[styles.swatch, {backgroundColor: color}]} />;
}

function ColorEditor({value, onChange}: ColorProps) {
  const {t} = useTranslation();
  const [hexDraft, setHexDraft] = useState<string | null>(null);
  const pickColor = (color: string) => {
    setHexDraft(null);
    onChange(color);
  };
  const typeHex = (text: string) => {
    setHexDraft(text);
    const match = HEX_COLOR_PATTERN.exec(text.trim());
    if (match) {
      onChange(`#${match[1].toLowerCase()}`);
    }
  };
  return (
    <>
      <View>
        {COLOR_PALETTE.map(row => (
          <View key={row[0]} style={styles.paletteRow}>
            {row.map(color => (
              <Pressable
                key={color}
                role="radio"
                aria-label={color}
                aria-checked={color === value}
                onPress={() => pickColor(color)}
                style={({pressed}) => [
                  styles.paletteCell,
                  (pressed || color === value) && styles.selectedCell,
                ]}
              >
                <View style={[styles.paletteColor, {backgroundColor: color}]} />
              </Pressable>
            ))}
          </View>
        ))}
      </View>
      <TextField
        mono
        label={t('color.hex')}
        value={hexDraft ?? value}
        onChangeText={typeHex}
        error={
          hexDraft !== null && !HEX_COLOR_PATTERN.test(hexDraft.trim()) ? t('color.invalid') : null
        }
      />
      <View>
        {CHANNELS.map(({name, offset}) => (
          <Slider
            key={name}
            label={t(`color.${name}`)}
            min={0}
            max={255}
            step={1}
            value={parseInt(value.slice(offset, offset + 2), 16)}
            onChange={channelValue => pickColor(replaceChannel(value, offset, channelValue))}
          />
        ))}
      </View>
    </>
  );
}

interface ColorSheetProps extends ColorProps {
  visible: boolean;
  title: string;
  onClose(): void;
}

/** Reports each change at once, so that a live preview can follow it. */
export function ColorSheet({value, onChange, ...sheet}: ColorSheetProps) {
  const {t} = useTranslation();
  return (
    <Sheet
      {...sheet}
      actions={<ColorSwatch color={value} />}
      footer={<Button grow label={t('done')} onPress={sheet.onClose} />}
    >
      <ColorEditor value={value} onChange={onChange} />
    </Sheet>
  );
}

export function ColorField({
  value,
  onChange,
  ...field
}: ColorProps & FieldFrameProps & {disabled?: boolean}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        valueText={value}
        leading={<ColorSwatch color={value} />}
        onPress={() => setOpen(true)}
      />
      <ColorSheet
        visible={isOpen}
        title={field.label}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 26,
    height: 26,
    borderColor: theme.colors.borderStrong,
    borderRadius: theme.radii.sm,
    borderWidth: 1,
  },
  // On a small phone the row extends into the sheet's margins.
  paletteRow: {flexDirection: 'row', justifyContent: 'center'},
  paletteCell: {
    flex: 1,
    minWidth: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    padding: 2,
    borderColor: theme.colors.transparent,
    borderRadius: theme.radii.md,
    borderWidth: 2,
  },
  selectedCell: {borderColor: theme.colors.accent},
  paletteColor: {
    flex: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.sm,
    borderWidth: 1,
  },
});
