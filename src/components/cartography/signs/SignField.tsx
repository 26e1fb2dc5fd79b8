import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getLanguage} from '../../../i18n';
import {findSign} from '../../../model/styleRules';
import type {Sign, SignKind} from '../../../model/symbols';
import {IconButton, PickerField, Row} from '../../controls';
import {useSignCatalogs} from '../useSignCatalogs';
import {SignSheet} from './SignSheet';
import {SignSwatch} from './SignSwatch';

const SWATCH_SIZE = 26;

interface SignFieldProps {
  label: string;
  kind: SignKind;
  code: string | null;
  /** Shown without a sign. */
  placeholder: string;
  onPick(sign: Sign): void;
  /** Offers a button that removes the sign. */
  onClear?(): void;
}

export function SignField({label, kind, code, placeholder, onPick, onClear}: SignFieldProps) {
  const {t} = useTranslation('cartography');
  const [isOpen, setOpen] = useState(false);
  const sign = findSign(useSignCatalogs(), code);
  return (
    <Row style={styles.row}>
      <PickerField
        label={label}
        valueText={sign?.name[getLanguage()] ?? null}
        placeholder={placeholder}
        leading={sign && <SignSwatch sign={sign} width={SWATCH_SIZE} height={SWATCH_SIZE} />}
        onPress={() => setOpen(true)}
        style={styles.field}
      />
      {onClear && code && (
        <IconButton icon={X} variant="plain" label={t('signs.clear', {label})} onPress={onClear} />
      )}
      {isOpen && (
        <SignSheet kind={kind} selectedCode={code} onPick={onPick} onClose={() => setOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-end'},
  field: {flex: 1},
});
