import type {AnalysisForm} from '../../model/analysis/form';
import {analysisStore} from '../../stores/analysis/analysisStore';
import {useStore} from '../../stores/context/useStore';

export function useAnalysisForm(): [AnalysisForm, (patch: Partial<AnalysisForm>) => void] {
  return [
    useStore(analysisStore, state => state.form),
    useStore(analysisStore, state => state.updateForm),
  ];
}
