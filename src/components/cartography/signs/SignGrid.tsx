import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, Pressable, StyleSheet, View} from 'react-native';
import {getLanguage} from '../../../i18n';
import type {Sign} from '../../../model/symbols';
import {theme} from '../../../theme';
import {Text, useFontScale} from '../../controls';
import {SignSwatch} from './SignSwatch';

const MIN_CELL_WIDTH = 120;
const CELL_PADDING = 4;
const CELL_BORDER_WIDTH = 2;
const SWATCH_HEIGHT = 56;
const GRID_MARGIN = 10;

interface SignGridProps {
  signs: Sign[];
  selectedCode: string | null;
  onPick(sign: Sign): void;
}

/** Shows each name in the current language, and under it in the other one. */
export function SignGrid({signs, selectedCode, onPick}: SignGridProps) {
  const {t} = useTranslation('cartography');
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(2, Math.floor(width / (MIN_CELL_WIDTH * useFontScale())));
  const cellWidth = Math.floor(width / columnCount);
  const language = getLanguage();

  function renderSign({item: sign}: {item: Sign}) {
    const name = sign.name[language];
    const otherName = sign.name[language === 'ru' ? 'en' : 'ru'];
    const isSelected = sign.code === selectedCode;
    return (
      <Pressable
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        onPress={() => onPick(sign)}
        style={({pressed}) => [
          styles.cell,
          {width: cellWidth},
          pressed && styles.pressed,
          isSelected && styles.selected,
        ]}
      >
        <SignSwatch
          sign={sign}
          width={cellWidth - 2 * (CELL_PADDING + CELL_BORDER_WIDTH)}
          height={SWATCH_HEIGHT}
        />
        <Text variant="tiny" numberOfLines={3}>
          {name}
        </Text>
        {otherName !== name && (
          <Text variant="tiny" color="textTertiary" numberOfLines={3}>
            {otherName}
          </Text>
        )}
      </Pressable>
    );
  }

  return (
    <View style={styles.grid} onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <FlatList
          key={columnCount}
          role="radiogroup"
          aria-label={t('signs.title')}
          data={signs}
          numColumns={columnCount}
          initialNumToRender={6}
          windowSize={5}
          keyExtractor={sign => sign.code}
          renderItem={renderSign}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1, marginHorizontal: GRID_MARGIN},
  cell: {
    gap: 3,
    padding: CELL_PADDING,
    borderWidth: CELL_BORDER_WIDTH,
    borderColor: theme.colors.transparent,
    borderRadius: theme.radii.md,
  },
  pressed: {backgroundColor: theme.colors.pressed},
  selected: {borderColor: theme.colors.accent, backgroundColor: theme.colors.activeFill},
});
