import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {Pressable, StyleSheet, View} from 'react-native';
import {theme} from '../../../theme';
import {Icon, Text} from '../../controls';
import {ROW_HEIGHT, type ColumnLayout, type GridSort} from './gridModel';

interface GridHeaderProps {
  columns: ColumnLayout[];
  /** Where the first of `columns` starts. */
  left: number;
  sort?: GridSort | null;
  onPress?(columnIndex: number): void;
}

export function GridHeader({columns, left, sort, onPress}: GridHeaderProps) {
  return (
    <View role="row" style={[styles.header, {paddingLeft: left}]}>
      {columns.map(({index, title, width, align}) => (
        <Pressable
          key={index}
          role={onPress ? 'button' : 'columnheader'}
          aria-label={title}
          onPress={() => onPress?.(index)}
          style={({pressed}) => [
            styles.cell,
            {width},
            align === 'right' && styles.right,
            pressed && onPress && styles.pressed,
          ]}
        >
          <Text
            variant="smallLabel"
            color={sort?.columnIndex === index ? 'activeText' : 'textSecondary'}
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </Text>
          {sort?.columnIndex === index && (
            <Icon icon={sort.isDescending ? ArrowDown : ArrowUp} size={14} color="activeText" />
          )}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    backgroundColor: theme.colors.surface,
    borderBottomColor: theme.colors.border,
    borderBottomWidth: 1,
  },
  cell: {flexDirection: 'row', alignItems: 'center', gap: 3, paddingHorizontal: theme.spacing.md},
  right: {justifyContent: 'flex-end'},
  pressed: {backgroundColor: theme.colors.pressed},
  title: {flexShrink: 1, fontFamily: theme.fonts.semiBold},
});
