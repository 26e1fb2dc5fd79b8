import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {theme} from '../../theme';

export interface OpenDataTabProps {
  /** Closes the sheet once the layers have been added. */
  onDone(): void;
}

/** The scrolling content and the buttons of one tab of the Open Data sheet. */
export function OpenDataTabBody({children, footer}: {children: ReactNode; footer?: ReactNode}) {
  return (
    <>
      <ScrollView
        style={styles.scroll}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: {flexGrow: 1, flexShrink: 1},
  content: {
    flexGrow: 1,
    gap: 14,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.md,
  },
  footer: {
    flexDirection: 'row',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.md,
  },
});
