import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Copy from 'lucide-react-native/icons/copy';
import Terminal from 'lucide-react-native/icons/terminal';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {formatNumber} from '../../i18n';
import {getOutputText} from '../../model/scripts/consoleLines';
import {useAppContext} from '../../stores/context/useStore';
import {isRunActive, type ScriptRun} from '../../stores/scripts/scriptRunStore';
import {theme} from '../../theme';
import {Icon, IconButton, Row, Text, useToast} from '../controls';

function StatusIcon({run}: {run: ScriptRun | null}) {
  switch (run?.status) {
    case undefined:
      return <Icon icon={Terminal} size={17} color="textTertiary" />;
    case 'ok':
      return <Icon icon={CircleCheck} size={17} color="success" />;
    case 'error':
      return <Icon icon={CircleAlert} size={17} color="error" />;
    case 'stopped':
      return <Icon icon={CircleStop} size={17} color="warning" />;
    default:
      return <ActivityIndicator size="small" color={theme.colors.accent} />;
  }
}

interface ConsoleStatusProps {
  run: ScriptRun | null;
  /** Shown after the status, where the screen does not name the script. */
  scriptName?: string;
  children?: ReactNode;
}

export function ConsoleStatus({run, scriptName, children}: ConsoleStatusProps) {
  const {t} = useTranslation('scripts');
  const {t: tSql} = useTranslation('sql');
  const {services} = useAppContext();
  const toast = useToast();

  function copyOutput({output, error}: ScriptRun): void {
    services.clipboard.setText(getOutputText(output) + (error?.message ?? ''));
    toast.show({message: t('console.copied')});
  }

  return (
    <Row role="status" style={styles.line}>
      <StatusIcon run={run} />
      <Text variant="cell" numberOfLines={1} style={styles.text}>
        {run ? t(`status.${run.status}`) : t('console.title')}
        {scriptName ? <Text variant="cell" color="textTertiary">{` · ${scriptName}`}</Text> : null}
      </Text>
      {run && !isRunActive(run) && (
        <>
          <Text variant="secondary" color="textTertiary">
            {tSql('seconds', {
              value: formatNumber(run.durationMs / 1000, {
                minimumFractionDigits: 2,
                maximumFractionDigits: 2,
              }),
            })}
          </Text>
          <IconButton
            variant="plain"
            icon={Copy}
            label={t('console.copy')}
            onPress={() => copyOutput(run)}
          />
        </>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: theme.sizes.touchTarget + 1,
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.xs,
    borderBottomColor: theme.colors.border,
    borderBottomWidth: 1,
  },
  text: {flex: 1},
});
