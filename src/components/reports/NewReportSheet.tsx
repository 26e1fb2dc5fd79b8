import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PageSetup} from '../../model/reports/report';
import {useStore} from '../../stores/context/useStore';
import {reportStore} from '../../stores/reports/reportStore';
import {Button, ErrorCard, Sheet, TextField, useAsyncAction} from '../controls';
import {PageSetupFields} from './PageSetupFields';

interface NewReportSheetProps {
  defaultName: string;
  onCreate(reportId: string): void;
  onClose(): void;
}

export function NewReportSheet({defaultName, onCreate, onClose}: NewReportSheetProps) {
  const {t} = useTranslation('reports');
  const {t: tCommon} = useTranslation();
  const create = useStore(reportStore, state => state.create);
  const [name, setName] = useState(defaultName);
  const [setup, setSetup] = useState<PageSetup>({pageSize: 'A4', orientation: 'portrait'});
  const creation = useAsyncAction(async () => {
    const report = await create(name.trim(), setup);
    onClose();
    onCreate(report.id);
  });
  const hasName = name.trim() !== '';
  return (
    <Sheet
      title={t('new')}
      onClose={onClose}
      footer={
        <Button
          grow
          label={tCommon('create')}
          disabled={!hasName}
          working={creation.working}
          onPress={creation.run}
        />
      }
    >
      <TextField
        label={tCommon('name')}
        value={name}
        error={hasName ? null : tCommon('nameRequired')}
        onChangeText={setName}
      />
      <PageSetupFields value={setup} onChange={setSetup} />
      <ErrorCard error={creation.error} />
    </Sheet>
  );
}
