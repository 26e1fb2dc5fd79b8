import Copy from 'lucide-react-native/icons/copy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {CrsTexts} from '../../model/protocol/projections';
import {useAppContext} from '../../stores/context/useStore';
import {theme} from '../../theme';
import {Card, IconButton, Section, SegmentedTabs, Text, useToast} from '../controls';

export const SYNTAXES: {value: keyof CrsTexts; label: string}[] = [
  {value: 'mapInfo', label: 'MapInfo'},
  {value: 'proj', label: 'PROJ'},
  {value: 'wkt', label: 'WKT'},
];

/** A definition in each syntax that can express it. */
export function DefinitionCard({texts}: {texts: CrsTexts}) {
  const {t} = useTranslation('projections');
  const {t: common} = useTranslation();
  const toast = useToast();
  const {clipboard} = useAppContext().services;
  const syntaxes = SYNTAXES.filter(({value}) => texts[value] !== null);
  const [syntax, setSyntax] = useState(syntaxes[0].value);
  const text = texts[syntax] ?? '';

  function copyText() {
    clipboard.setText(text);
    toast.show({message: t('details.copied')});
  }

  return (
    <Section
      title={t('details.definition')}
      note={texts.mapInfo ? undefined : t('details.notInMapInfo')}
    >
      <SegmentedTabs
        label={t('details.syntax')}
        options={syntaxes}
        value={syntax}
        onChange={setSyntax}
      />
      <Card padded={false} style={styles.card}>
        <Text variant="mono" selectable style={styles.text}>
          {text}
        </Text>
        <IconButton
          icon={Copy}
          variant="plain"
          color="textSecondary"
          label={common('copy')}
          onPress={copyText}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'flex-start'},
  text: {flex: 1, paddingVertical: theme.spacing.md, paddingLeft: theme.spacing.md},
});
