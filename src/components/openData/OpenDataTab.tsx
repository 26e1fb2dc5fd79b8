import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {theme} from '../../theme';
import {Footer, ScrollArea} from '../controls';

export interface OpenDataTabProps {
  /** Closes the sheet once the layers have been added. */
  onDone(): void;
}

/** The scrolling content and the buttons of one tab of the Open Data sheet. */
export function OpenDataTabBody({children, footer}: {children: ReactNode; footer?: ReactNode}) {
  return (
    <>
      <ScrollArea isAboveFooter style={styles.scroll} contentStyle={styles.content}>
        {children}
      </ScrollArea>
      <Footer>{footer}</Footer>
    </>
  );
}

const styles = StyleSheet.create({
  scroll: {flexGrow: 1, flexShrink: 1},
  content: {
    flexGrow: 1,
    gap: 14,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.sm,
  },
});
