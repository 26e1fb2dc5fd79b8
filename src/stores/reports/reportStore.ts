import {i18n} from '../../i18n';
import {createId} from '../../model/createId';
import type {PageSetup, Report} from '../../model/reports/report';
import {getUniqueName} from '../../model/uniqueName';
import {defineWorkspaceStore} from '../context';
import {mapViewStore} from '../map/mapViewStore';
import {createDefaultFrames} from './createFrames';

const DOCUMENT_KIND = 'report';

interface ReportState {
  /** In order of creation; null until they are loaded. */
  reports: Report[] | null;
  load(): Promise<void>;
  /** Resolves to a saved report in the default layout, with its name as the title. */
  create(name: string, setup: PageSetup): Promise<Report>;
  duplicate(report: Report): Promise<Report>;
  /** Shows the change at once. If the write fails, the change stays and can be saved again. */
  save(report: Report): Promise<void>;
  remove(reportId: string): Promise<void>;
}

export const reportStore = defineWorkspaceStore<ReportState>((context, set, get) => {
  const {documents} = context;

  async function addReport(content: Omit<Report, 'id' | 'updatedAt'>): Promise<Report> {
    const report = {...content, id: createId(), updatedAt: Date.now()};
    await get().load();
    await documents.put(DOCUMENT_KIND, report.id, report);
    set({reports: [...(get().reports ?? []), report]});
    return report;
  }

  return {
    reports: null,

    async load() {
      await context.getState(mapViewStore).restored;
      if (!get().reports) {
        const reports = await documents.list<Report>(DOCUMENT_KIND);
        set({reports: get().reports ?? reports});
      }
    },

    async create(name, setup) {
      await get().load();
      return addReport({name, ...setup, frames: createDefaultFrames(context, setup, name)});
    },

    duplicate(report) {
      const takenNames = get().reports?.map(({name}) => name) ?? [];
      const copyName = i18n.t('copyName', {ns: 'reports', name: report.name});
      return addReport({...report, name: getUniqueName(copyName, takenNames)});
    },

    save(changedReport) {
      const report = {...changedReport, updatedAt: Date.now()};
      set({reports: get().reports?.map(other => (other.id === report.id ? report : other))});
      return documents.put(DOCUMENT_KIND, report.id, report);
    },

    async remove(reportId) {
      await documents.remove(DOCUMENT_KIND, reportId);
      set({reports: get().reports?.filter(report => report.id !== reportId)});
    },
  };
});
