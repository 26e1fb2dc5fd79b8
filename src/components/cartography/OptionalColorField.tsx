import {useState} from 'react';
import {Card, ColorField, Column, SwitchRow} from '../controls';

interface OptionalColorFieldProps {
  switchLabel: string;
  label: string;
  value: string | null;
  /** The color that the switch turns on, until the user has had another. */
  defaultColor: string;
  onChange(value: string | null): void;
}

export function OptionalColorField({
  switchLabel,
  label,
  value,
  defaultColor,
  onChange,
}: OptionalColorFieldProps) {
  const [lastColor, setLastColor] = useState(defaultColor);

  function toggleColor(isOn: boolean): void {
    setLastColor(value ?? lastColor);
    onChange(isOn ? lastColor : null);
  }

  return (
    <Column gap="sm">
      <Card padded={false}>
        <SwitchRow title={switchLabel} value={value !== null} onChange={toggleColor} />
      </Card>
      {value !== null && <ColorField hideLabel label={label} value={value} onChange={onChange} />}
    </Column>
  );
}
