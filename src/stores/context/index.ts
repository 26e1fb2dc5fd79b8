export type {AppContext, WorkspaceContext} from './contexts';
export {defineAppStore, defineWorkspaceStore, type StoreDefinition} from './defineStore';
