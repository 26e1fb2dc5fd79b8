import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, type NativeScrollEvent} from 'react-native';
import {groupByStream} from '../../model/scripts/consoleLines';
import {isRunActive, type ScriptRun} from '../../stores/scripts/scriptRunStore';
import {theme} from '../../theme';
import {Banner, Column, Text} from '../controls';
import {ScriptErrorCard} from './ScriptErrorCard';

const END_TOLERANCE_DP = 24;

interface ConsoleViewProps {
  run: ScriptRun | null;
  onGoToLine(line: number): void;
}

/** What a script printed and how it ended. It follows new output until the user scrolls up. */
export function ConsoleView({run, onGoToLine}: ConsoleViewProps) {
  const {t} = useTranslation('scripts');
  const scrollView = useRef<ScrollView>(null);
  const isFollowing = useRef(true);
  const lastOffset = useRef(0);
  const blocks = run ? groupByStream(run.output) : [];

  function trackScroll({contentOffset, contentSize, layoutMeasurement}: NativeScrollEvent): void {
    const isAtEnd =
      contentOffset.y + layoutMeasurement.height >= contentSize.height - END_TOLERANCE_DP;
    isFollowing.current = isAtEnd || (isFollowing.current && contentOffset.y >= lastOffset.current);
    lastOffset.current = contentOffset.y;
  }

  const isSilent = run?.status === 'ok' && blocks.length === 0;
  return (
    <ScrollView
      ref={scrollView}
      role="log"
      aria-label={t('console.title')}
      style={styles.fill}
      contentContainerStyle={styles.content}
      scrollEventThrottle={100}
      onScroll={event => trackScroll(event.nativeEvent)}
      onContentSizeChange={() =>
        isFollowing.current && scrollView.current?.scrollToEnd({animated: false})
      }
    >
      {!run && <Note text={t('console.idle')} />}
      {isSilent && <Note text={t('console.noOutput')} />}
      {run?.output.isTruncated && <Note text={t('console.truncated')} />}
      {blocks.length > 0 && (
        <Column style={styles.output}>
          {blocks.map(({stream, text}, index) => (
            <Text
              key={index}
              selectable={!isRunActive(run)}
              variant="mono"
              color={stream === 'stderr' ? 'warning' : 'text'}
            >
              {text}
            </Text>
          ))}
        </Column>
      )}
      {run?.error && <ScriptErrorCard error={run.error} onGoToLine={onGoToLine} />}
      {run?.hasSavedChanges && (
        <Banner rounded tone="success" message={t('console.changesSaved')} />
      )}
      {run?.hasDroppedChanges && <Banner rounded message={t('console.changesDropped')} />}
    </ScrollView>
  );
}

function Note({text}: {text: string}) {
  return (
    <Text variant="secondary" color="textTertiary">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  output: {gap: 0},
});
