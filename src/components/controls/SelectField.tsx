import {useState} from 'react';
import type {FieldFrameProps} from './FieldFrame';
import {Icon} from './Icon';
import {OptionSheet, type SelectOption} from './OptionSheet';
import {PickerField} from './PickerField';

interface SelectFieldProps<Value> extends FieldFrameProps {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  placeholder?: string;
  disabled?: boolean;
}

export function SelectField<const Value>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>) {
  const [isOpen, setOpen] = useState(false);
  const selected = options.find(option => option.value === value);
  return (
    <>
      <PickerField
        {...field}
        valueText={selected?.label ?? null}
        leading={
          selected?.icon ? <Icon icon={selected.icon} color="textSecondary" /> : selected?.leading
        }
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={field.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
