import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {theme} from '../../../theme';
import {Button, IconButton, Text, useIsWide, type ButtonProps} from '../../controls';
import type {IconButtonProps} from '../../controls/IconButton';

interface ToolPanelProps {
  /** Figures, a hint or options. */
  summary: ReactNode;
  /** The row of buttons. */
  children: ReactNode;
}

/** The panel that replaces the bottom bar while a tool is active. */
export function ToolPanel({summary, children}: ToolPanelProps) {
  const isWide = useIsWide();
  return (
    <View style={[styles.panel, isWide && styles.widePanel]}>
      <View style={[styles.summary, isWide && styles.wideSummary]}>{summary}</View>
      <View style={[styles.buttons, isWide && styles.wideButtons]}>{children}</View>
    </View>
  );
}

export function PanelButton(props: ButtonProps) {
  return <Button {...props} style={styles.button} />;
}

export function PanelIconButton(props: IconButtonProps) {
  return <IconButton {...props} size={theme.sizes.button} style={styles.iconButton} />;
}

export function PanelHint({text}: {text: string}) {
  return (
    <Text variant="secondary" color="textSecondary" style={styles.hint}>
      {text}
    </Text>
  );
}

export function PanelFigures({figures}: {figures: {label: string; text: string}[]}) {
  return (
    <View style={styles.figures}>
      {figures.map(({label, text}) => (
        <View key={label} accessible aria-label={`${label}: ${text}`}>
          <Text variant="caption" color="textTertiary">
            {label}
          </Text>
          <Text variant="heading" style={styles.figure}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    backgroundColor: theme.colors.surface,
    borderTopColor: theme.colors.border,
    borderTopWidth: 1,
  },
  widePanel: {flexDirection: 'row', alignItems: 'center'},
  summary: {gap: theme.spacing.sm},
  wideSummary: {flex: 1},
  buttons: {flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm},
  wideButtons: {width: 370},
  button: {paddingHorizontal: 10, gap: 6, minWidth: 88},
  iconButton: {borderRadius: theme.radii.lg, borderColor: theme.colors.borderStrong},
  hint: {flex: 1, paddingLeft: theme.spacing.xs},
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing.lg,
    paddingLeft: theme.spacing.xs,
  },
  figure: {fontVariant: ['tabular-nums']},
});
