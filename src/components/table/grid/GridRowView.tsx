import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {formatAttribute} from '../../../i18n/attributes';
import {theme} from '../../../theme';
import {CheckboxMark, DeferredMount, Text} from '../../controls';
import {CHECKBOX_COLUMN_WIDTH, ROW_HEIGHT, type ColumnLayout, type GridRow} from './gridModel';

export interface GridRowHandlers {
  /** Adds a checkbox to each row. */
  onToggleRow?(row: GridRow): void;
  onCellPress?(row: GridRow, columnIndex: number): void;
  onCellLongPress?(row: GridRow, columnIndex: number): void;
}

interface GridRowViewProps extends GridRowHandlers {
  rowIndex: number;
  /** Undefined while its page loads. */
  row: GridRow | undefined;
  columns: ColumnLayout[];
  selected: boolean;
}

function GridRowCells({
  rowIndex,
  row,
  columns,
  selected,
  onToggleRow,
  onCellPress,
  onCellLongPress,
}: GridRowViewProps & {row: GridRow}) {
  const {t} = useTranslation('table');
  return (
    <>
      {onToggleRow && (
        <Pressable
          role="checkbox"
          aria-label={t('rowLabel', {number: rowIndex + 1})}
          aria-checked={selected}
          onPress={() => onToggleRow(row)}
          style={styles.checkbox}
        >
          <CheckboxMark checked={selected} />
        </Pressable>
      )}
      <View style={{width: columns[0]?.left}} />
      {columns.map(({index, title, type, width, align}) => {
        const value = row.values[index] ?? null;
        return (
          <Pressable
            key={index}
            role="cell"
            accessibilityHint={title}
            onPress={() => onCellPress?.(row, index)}
            onLongPress={onCellLongPress && (() => onCellLongPress(row, index))}
            style={({pressed}) => [styles.cell, {width}, pressed && onCellPress && styles.pressed]}
          >
            <Text
              variant="cell"
              color={value === null ? 'textTertiary' : 'text'}
              align={align}
              numberOfLines={1}
              style={value === null && styles.emptyValue}
            >
              {formatAttribute(type, value)}
            </Text>
          </Pressable>
        );
      })}
    </>
  );
}

/** The list mounts a screenful of rows in one task, so their cells are left for later ones. */
export const GridRowView = memo(({row, ...props}: GridRowViewProps) => (
  <View role={row && 'row'} style={[styles.row, props.selected && styles.selected]}>
    {row && (
      <DeferredMount>
        <GridRowCells {...props} row={row} />
      </DeferredMount>
    )}
  </View>
));

const styles = StyleSheet.create({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    borderBottomColor: theme.colors.border,
    borderBottomWidth: 1,
  },
  selected: {backgroundColor: theme.colors.activeFill},
  checkbox: {width: CHECKBOX_COLUMN_WIDTH, justifyContent: 'center', paddingLeft: 14},
  cell: {justifyContent: 'center', paddingHorizontal: theme.spacing.md},
  pressed: {backgroundColor: theme.colors.pressed},
  emptyValue: {fontFamily: theme.fonts.italic},
});
