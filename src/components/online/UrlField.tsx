import {useState, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import type {TemplateProblem} from '../../model/online/tileTemplate';
import {TextField} from '../controls';

interface UrlFieldProps extends ComponentProps<typeof TextField> {
  problem: TemplateProblem | null;
}

/** An address that is only beginning to be typed is not called wrong until the field is left. */
export function UrlField({problem, ...field}: UrlFieldProps) {
  const {t} = useTranslation('online');
  const [wasLeft, setWasLeft] = useState(false);
  const typedText = field.value.trim().toLowerCase();
  const isBeginning = ['http://', 'https://'].some(scheme => scheme.startsWith(typedText));
  const isShown = problem !== null && typedText !== '' && (wasLeft || !isBeginning);
  return (
    <TextField
      {...field}
      error={isShown ? t(`validation.${problem}`) : null}
      keyboardType="url"
      autoCapitalize="none"
      autoCorrect={false}
      onBlur={() => setWasLeft(true)}
    />
  );
}
