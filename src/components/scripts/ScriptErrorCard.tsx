import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TextCursor from 'lucide-react-native/icons/text-cursor';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ScriptError} from '../../model/scripts/protocol';
import {theme} from '../../theme';
import {Card, Chip, ErrorCard, Icon, Row, Text} from '../controls';

const MAX_MESSAGE_LENGTH = 2000;

interface ScriptErrorCardProps {
  error: ScriptError;
  onGoToLine(line: number): void;
}

/** Shows the app's own errors in the user's words, and Python's as Python prints them. */
export function ScriptErrorCard({error: {line, message, cause}, onGoToLine}: ScriptErrorCardProps) {
  const {t} = useTranslation('scripts');
  const lineButton = line !== null && (
    <Row>
      <Chip
        icon={TextCursor}
        label={t('console.goToLine', {line})}
        onPress={() => onGoToLine(line)}
      />
    </Row>
  );
  if (cause) {
    return <ErrorCard error={cause}>{lineButton}</ErrorCard>;
  }
  return (
    <Card role="alert" style={styles.card}>
      <Row style={styles.heading}>
        <Icon icon={CircleAlert} color="error" />
        <Text selectable variant="mono" color="error" style={styles.message}>
          {message.slice(0, MAX_MESSAGE_LENGTH)}
        </Text>
      </Row>
      {lineButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: theme.spacing.xs,
    backgroundColor: theme.colors.errorFill,
    borderColor: theme.colors.errorBorder,
  },
  heading: {alignItems: 'flex-start'},
  message: {flex: 1},
});
