import {StackActions, useNavigation} from '@react-navigation/native';
import {useWorkspaceContext} from '../../stores/context/useStore';
import {layoutStore} from '../../stores/shell/layoutStore';

/** Returns the function that leaves any screen for the open workspace's map. */
export function useShowMap(): () => void {
  const navigation = useNavigation();
  const context = useWorkspaceContext();
  return () => {
    context.getState(layoutStore).showSection('map');
    navigation.dispatch(StackActions.popTo('Workspace'));
  };
}
