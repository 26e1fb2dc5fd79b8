import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {KeyboardTypeOptions} from 'react-native';
import {describeError} from '../../i18n';
import {Button} from './Button';
import {Dialog} from './Dialog';
import {TextField} from './TextField';
import {useAsyncAction} from './useAsyncAction';

export interface PromptOptions {
  title: string;
  message?: string;
  label: string;
  confirmLabel: string;
  initialValue?: string;
  placeholder?: string;
  keyboardType?: KeyboardTypeOptions;
  /** Returns the error for the trimmed text, or null. Empty text is always refused. */
  validate?(text: string): string | null;
  /** Runs before the dialog closes. If it rejects, the dialog stays open and shows the error. */
  onSubmit?(text: string): Promise<unknown>;
}

interface PromptDialogProps extends PromptOptions {
  onFinish(text: string | null): void;
}

export function PromptDialog({
  title,
  message,
  label,
  confirmLabel,
  initialValue = '',
  placeholder,
  keyboardType,
  validate,
  onSubmit,
  onFinish,
}: PromptDialogProps) {
  const {t} = useTranslation();
  const [text, setText] = useState(initialValue);
  const trimmedText = text.trim();
  const validationError = trimmedText === '' ? null : validate?.(trimmedText);
  const canSubmit = trimmedText !== '' && !validationError;
  const submit = useAsyncAction(async () => {
    await onSubmit?.(trimmedText);
    onFinish(trimmedText);
  });

  return (
    <Dialog
      title={title}
      message={message}
      closeOnBackdrop={text === initialValue}
      onClose={() => onFinish(null)}
      buttons={
        <>
          <Button grow variant="secondary" label={t('cancel')} onPress={() => onFinish(null)} />
          <Button
            grow
            label={confirmLabel}
            disabled={!canSubmit}
            working={submit.working}
            onPress={submit.run}
          />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        autoCapitalize="sentences"
        label={label}
        placeholder={placeholder}
        keyboardType={keyboardType}
        value={text}
        error={submit.error ? describeError(submit.error).title : validationError}
        onChangeText={nextText => {
          setText(nextText);
          submit.clearError();
        }}
        onSubmitEditing={() => canSubmit && submit.run()}
      />
    </Dialog>
  );
}
