import Check from 'lucide-react-native/icons/check';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, type IconComponent} from './Icon';
import {ListGroup} from './ListGroup';
import {ListRow} from './ListRow';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';
import {Text} from './Text';

const MIN_SEARCHABLE_OPTION_COUNT = 12;
const MAX_RENDERED_OPTION_COUNT = 200;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  disabled?: boolean;
}

interface OptionListProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

function OptionList<Value>({options, value, onChange}: OptionListProps<Value>) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const matches = options.filter(({label}) =>
    label.toLowerCase().includes(query.trim().toLowerCase()),
  );
  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
      )}
      <ListGroup>
        {matches.slice(0, MAX_RENDERED_OPTION_COUNT).map(option => (
          <ListRow
            key={String(option.value)}
            role="radio"
            checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            leading={option.leading}
            disabled={option.disabled}
            accessory={option.value === value && <Icon icon={Check} color="accent" />}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ListGroup>
      {matches.length === 0 && (
        <Text color="textTertiary" align="center">
          {t('nothingFound')}
        </Text>
      )}
      {matches.length > MAX_RENDERED_OPTION_COUNT && (
        <Text variant="secondary" color="textTertiary" align="center">
          {t('searchForMore')}
        </Text>
      )}
    </>
  );
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  visible: boolean;
  title: string;
  onClose(): void;
}

/** A sheet that picks one of `options` and closes. */
export function OptionSheet<Value>({
  visible,
  title,
  onClose,
  onChange,
  ...list
}: OptionSheetProps<Value>) {
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <OptionList
        {...list}
        onChange={value => {
          onClose();
          onChange(value);
        }}
      />
    </Sheet>
  );
}
