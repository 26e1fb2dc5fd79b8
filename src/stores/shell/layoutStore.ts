import {defineWorkspaceStore} from '../context';
import {tableStore} from '../table/tableStore';
import type {SourceType} from './settingsStore';

export type SectionName = 'map' | 'layers' | 'table' | 'sql' | 'tools';
export type DockedTab = 'table' | 'sql' | 'console';

interface LayoutState {
  /** What a phone shows. */
  section: SectionName;
  /** What a tablet shows beside and under its map. */
  isSidePanelOpen: boolean;
  isDockOpen: boolean;
  dockedTab: DockedTab;
  /** While true, the map tool's own header and panel replace the workspace's. */
  isMapToolActive: boolean;
  /** The tab of the Open Data sheet, or null while it is closed. */
  openDataTab: SourceType | null;
  /** On a tablet it opens the panel that holds the section. */
  showSection(section: SectionName): void;
  showTable(layerId: string): void;
  showConsole(): void;
  toggleSidePanel(): void;
  toggleDock(): void;
  setMapToolActive(isMapToolActive: boolean): void;
  openDataSheet(tab?: SourceType): void;
  closeDataSheet(): void;
}

export const layoutStore = defineWorkspaceStore<LayoutState>((context, set, get) => ({
  section: 'map',
  isSidePanelOpen: true,
  isDockOpen: false,
  dockedTab: 'table',
  isMapToolActive: false,
  openDataTab: null,

  showSection(section) {
    if (section === 'table') {
      context.getState(tableStore).showSelectedLayer();
    }
    if (section === 'table' || section === 'sql') {
      set({section, dockedTab: section, isDockOpen: true});
    } else {
      set({section, isSidePanelOpen: get().isSidePanelOpen || section === 'layers'});
    }
  },

  showTable(layerId) {
    context.getState(tableStore).showLayer(layerId);
    set({section: 'table', dockedTab: 'table', isDockOpen: true});
  },

  showConsole: () => set({dockedTab: 'console', isDockOpen: true}),
  toggleSidePanel: () => set({isSidePanelOpen: !get().isSidePanelOpen}),
  toggleDock: () => set({isDockOpen: !get().isDockOpen}),
  setMapToolActive: isMapToolActive =>
    set(isMapToolActive ? {isMapToolActive, section: 'map'} : {isMapToolActive}),
  openDataSheet(tab = 'file') {
    // The worker starts while the user is picking files.
    context.engineClient.startLane('open');
    set({openDataTab: tab});
  },
  closeDataSheet: () => set({openDataTab: null}),
}));
