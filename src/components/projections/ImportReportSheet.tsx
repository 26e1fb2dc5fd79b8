import {FlashList} from '@shopify/flash-list';
import FileInput from 'lucide-react-native/icons/file-input';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {describeError} from '../../i18n';
import type {ProjectionImport} from '../../model/protocol/projections';
import {theme} from '../../theme';
import {Banner, Button, Card, Divider, ListRow, Sheet} from '../controls';

interface ImportReportSheetProps {
  report: ProjectionImport;
  onClose(): void;
}

/** Lists the lines that an import skipped, each with its cause. */
export function ImportReportSheet({
  report: {entries, skippedLines},
  onClose,
}: ImportReportSheetProps) {
  const {t} = useTranslation('projections');
  const {t: common} = useTranslation();
  return (
    <Sheet
      title={t('import.title')}
      subtitle={t('import.added', {count: entries.length})}
      icon={FileInput}
      fullHeight
      scroll={false}
      top={
        <Banner
          rounded
          tone="warning"
          message={t('import.skipped', {count: skippedLines.length})}
        />
      }
      footer={<Button label={common('done')} grow onPress={onClose} />}
      onClose={onClose}
    >
      <Card padded={false} style={styles.card}>
        <FlashList
          data={skippedLines}
          keyExtractor={({line}) => String(line)}
          renderItem={({item: {line, name, error}}) => (
            <>
              <ListRow
                title={name || t('import.line', {line})}
                subtitle={describeError(error).title}
              />
              <Divider />
            </>
          )}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, marginHorizontal: theme.spacing.lg, marginBottom: theme.spacing.sm},
});
