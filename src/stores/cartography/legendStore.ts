import {defineWorkspaceStore} from '../context';

interface LegendState {
  isExpanded: boolean;
  setExpanded(isExpanded: boolean): void;
}

export const legendStore = defineWorkspaceStore<LegendState>((_context, set) => ({
  isExpanded: false,
  setExpanded: isExpanded => set({isExpanded}),
}));
