import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getLanguage} from '../../i18n';
import {getShortCrsName} from '../../model/projections/displayName';
import type {ImportCandidate} from '../../model/protocol/import';
import {Button, CheckboxRow, ListGroup} from '../controls';
import {OpenDataTabBody} from './OpenDataTab';

interface ChooseLayersStepProps {
  candidates: ImportCandidate[];
  onAnswer(candidates: ImportCandidate[]): void;
}

export function ChooseLayersStep({candidates, onAnswer}: ChooseLayersStepProps) {
  const {t} = useTranslation('shell');
  const [chosen, setChosen] = useState(candidates);
  const setCandidateChosen = (candidate: ImportCandidate, isChosen: boolean) =>
    setChosen(
      candidates.filter(other => (other === candidate ? isChosen : chosen.includes(other))),
    );

  return (
    <OpenDataTabBody
      footer={
        <>
          <Button variant="secondary" label={t('openData.skip')} onPress={() => onAnswer([])} />
          <Button
            grow
            label={t('openData.addLayers', {count: chosen.length})}
            disabled={chosen.length === 0}
            onPress={() => onAnswer(chosen)}
          />
        </>
      }
    >
      <ListGroup title={t('openData.chooseLayers', {name: candidates[0].source.entry})}>
        <CheckboxRow
          title={t('openData.selectAll')}
          value={chosen.length === candidates.length}
          onChange={isChosen => setChosen(isChosen ? candidates : [])}
        />
        {candidates.map((candidate, index) => (
          <CheckboxRow
            key={index}
            title={candidate.name}
            subtitle={candidate.crs ? getShortCrsName(candidate.crs, getLanguage()) : undefined}
            value={chosen.includes(candidate)}
            onChange={isChosen => setCandidateChosen(candidate, isChosen)}
          />
        ))}
      </ListGroup>
    </OpenDataTabBody>
  );
}
