import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getLanguage} from '../../i18n';
import {AppError} from '../../model/errors/AppError';
import type {Crs} from '../../model/projections/crs';
import {getShortCrsName} from '../../model/projections/displayName';
import type {ImportCandidate} from '../../model/protocol/import';
import {useStore} from '../../stores/context/useStore';
import type {ImportQuestion} from '../../stores/workspace/importQuestions';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {Button, Card, ErrorCard, Text} from '../controls';
import {ProjectionPicker} from '../projections/ProjectionPicker';
import {OpenDataTabBody} from './OpenDataTab';

type CrsQuestion = Extract<ImportQuestion, {type: 'chooseCrs'}>;

function Explanation({title, message}: {title: string; message: string}) {
  return (
    <Card>
      <Text variant="button">{title}</Text>
      <Text variant="secondary" color="textSecondary">
        {message}
      </Text>
    </Card>
  );
}

function CrsProblem({candidate, reason, canKeepCrs}: CrsQuestion) {
  const {t} = useTranslation('shell');
  const {name, raster, missingCrsFile} = candidate;
  if (reason === 'nonEarth') {
    const message = t(canKeepCrs ? 'openData.nonEarthMessage' : 'openData.nonEarthOnEarthMessage');
    return <Explanation title={t('openData.nonEarthTitle', {name})} message={message} />;
  }
  if (raster && !raster.geoTransform) {
    return (
      <Explanation
        title={t('openData.unplacedTitle', {name})}
        message={t('openData.unplacedMessage')}
      />
    );
  }
  const code = missingCrsFile ? 'crsFileMissing' : 'crsNotRecognized';
  return (
    <ErrorCard
      error={
        new AppError(code, `no CRS: layer=${name}`, {
          layerName: name,
          fileName: missingCrsFile ?? '',
        })
      }
    />
  );
}

interface ChooseCrsStepProps {
  question: CrsQuestion;
  onAnswer(candidates: ImportCandidate[]): void;
}

export function ChooseCrsStep({question, onAnswer}: ChooseCrsStepProps) {
  const {t} = useTranslation('shell');
  const mapCrs = useStore(workspaceStore, state => state.mapProjection?.crs);
  const [isPickerOpen, setPickerOpen] = useState(false);
  const assignCrs = (crs: Crs) => {
    setPickerOpen(false);
    onAnswer([{...question.candidate, crs}]);
  };
  return (
    <OpenDataTabBody
      footer={
        <>
          <Button variant="secondary" label={t('openData.skip')} onPress={() => onAnswer([])} />
          <Button grow label={t('openData.chooseProjection')} onPress={() => setPickerOpen(true)} />
        </>
      }
    >
      <CrsProblem {...question} />
      {mapCrs && (
        <Button
          variant="secondary"
          label={t('openData.useMapProjection', {name: getShortCrsName(mapCrs, getLanguage())})}
          onPress={() => assignCrs(mapCrs)}
        />
      )}
      {question.canKeepCrs && (
        <Button
          variant="secondary"
          label={t('openData.keepNonEarth')}
          onPress={() => onAnswer([question.candidate])}
        />
      )}
      <ProjectionPicker
        visible={isPickerOpen}
        onSelect={assignCrs}
        onClose={() => setPickerOpen(false)}
      />
    </OpenDataTabBody>
  );
}
