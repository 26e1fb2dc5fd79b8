import {useEffect} from 'react';
import {backgroundErrorStore} from '../../stores/context/backgroundErrorStore';
import {useStore} from '../../stores/context/useStore';
import {useToast} from '../controls';

/** Shows the failures of work that no screen awaits. */
export function BackgroundErrorToast() {
  const toast = useToast();
  const error = useStore(backgroundErrorStore, state => state.error);
  useEffect(() => {
    if (error) {
      toast.showError(error);
    }
  }, [error, toast]);
  return null;
}
