import {useStore} from '../../stores/context/useStore';
import type {ImportQuestion} from '../../stores/workspace/importQuestions';
import {importStore} from '../../stores/workspace/importStore';
import {AxisMappingStep} from '../formats/AxisMappingStep';
import {ChooseCrsStep} from './ChooseCrsStep';
import {ChooseLayersStep} from './ChooseLayersStep';

export function ImportQuestionStep({question}: {question: ImportQuestion}) {
  const onAnswer = useStore(importStore, state => state.answerQuestion);
  // Two questions of one type can follow each other, and each starts with its own state.
  const {source, name} =
    question.type === 'chooseLayers' ? question.candidates[0] : question.candidate;
  const key = `${source.entry}/${name}`;
  switch (question.type) {
    case 'chooseLayers':
      return <ChooseLayersStep key={key} candidates={question.candidates} onAnswer={onAnswer} />;
    case 'mapAxes':
      return <AxisMappingStep key={key} candidate={question.candidate} onAnswer={onAnswer} />;
    case 'chooseCrs':
      return <ChooseCrsStep key={key} question={question} onAnswer={onAnswer} />;
  }
}
