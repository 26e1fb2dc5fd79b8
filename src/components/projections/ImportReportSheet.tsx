import FileInput from 'lucide-react-native/icons/file-input';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeError} from '../../i18n';
import type {ProjectionImport} from '../../model/protocol/projections';
import {theme} from '../../theme';
import {Banner, Button, ListRow, Sheet} from '../controls';
import {CardList} from './CardList';

/** Of the sheet without its rows, and of a row of two lines. */
const FRAME_HEIGHT = 262;
const ROW_HEIGHT = 58;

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
      maxHeight={FRAME_HEIGHT + skippedLines.length * ROW_HEIGHT}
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
      <View style={styles.list}>
        <CardList
          items={skippedLines}
          getKey={({line}) => String(line)}
          renderRow={({line, name, error}) => (
            <ListRow
              title={name || t('import.line', {line})}
              subtitle={
                error.code === 'projectionNameTaken'
                  ? t('import.nameTaken', {line})
                  : describeError(error).title
              }
            />
          )}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1, marginHorizontal: theme.spacing.lg, marginBottom: theme.spacing.sm},
});
