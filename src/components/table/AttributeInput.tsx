import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useTranslation} from 'react-i18next';
import {Platform, type KeyboardTypeOptions} from 'react-native';
import {toAttributeText} from '../../i18n/attributes';
import {parseAttribute} from '../../model/attributes/parseAttribute';
import type {FieldDefinition} from '../../model/feature';
import {
  FieldFrame,
  IconButton,
  SegmentedTabs,
  SIGNED_NUMBER_KEYBOARD,
  TextField,
} from '../controls';

const MILLISECONDS_PER_MINUTE = 60_000;
/** Where each kind of date lies in `2026-12-31T14:20:00`. */
const ISO_RANGES = {date: [0, 10], time: [11, 19], dateTime: [0, 19]};

interface AttributeInputProps {
  field: FieldDefinition;
  /** The field's name by default. */
  label?: string;
  /** Start from `toAttributeText` and read the result with `parseAttribute`. */
  text: string;
  onChangeText(text: string): void;
  hint?: string;
  autoFocus?: boolean;
  onSubmit?(): void;
}

function getKeyboardType({type, dateKind = 'date'}: FieldDefinition): KeyboardTypeOptions {
  if (type === 'char') {
    return 'default';
  }
  // Android's number pad has no colon.
  const needsColon = type === 'date' && dateKind !== 'date';
  return needsColon && Platform.OS !== 'ios' ? 'default' : SIGNED_NUMBER_KEYBOARD;
}

function getCurrentDateText({dateKind = 'date'}: FieldDefinition): string {
  const now = new Date();
  const localTime = new Date(now.getTime() - now.getTimezoneOffset() * MILLISECONDS_PER_MINUTE);
  return toAttributeText('date', localTime.toISOString().slice(...ISO_RANGES[dateKind]));
}

/** The editor that suits a field's type. It shows why a text is refused. */
export function AttributeInput({
  field,
  label = field.name,
  text,
  onChangeText,
  hint,
  autoFocus,
  onSubmit,
}: AttributeInputProps) {
  const {t} = useTranslation(['table', 'common']);
  const {value, problem} = parseAttribute(field, text);
  const error = problem && t(`problems.${problem}`, {width: field.width});

  if (field.type === 'logical') {
    return (
      <FieldFrame label={label} error={error} hint={hint}>
        <SegmentedTabs
          label={label}
          value={value}
          options={[
            {value: true, label: t('common:yes')},
            {value: false, label: t('common:no')},
            {value: null, label: t('noValue')},
          ]}
          onChange={choice => onChangeText(toAttributeText('logical', choice ?? null))}
        />
      </FieldFrame>
    );
  }

  const isDate = field.type === 'date';
  return (
    <TextField
      label={label}
      value={text}
      error={error}
      hint={hint}
      autoFocus={autoFocus}
      multiline={text.includes('\n')}
      keyboardType={getKeyboardType(field)}
      placeholder={isDate ? t(`datePlaceholders.${field.dateKind ?? 'date'}`) : t('emptyValue')}
      trailing={
        isDate && (
          <IconButton
            icon={CalendarClock}
            label={t('useCurrentDate')}
            variant="plain"
            color="activeText"
            onPress={() => onChangeText(getCurrentDateText(field))}
          />
        )
      }
      onChangeText={onChangeText}
      onSubmitEditing={() => onSubmit?.()}
    />
  );
}
