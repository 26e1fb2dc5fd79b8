import {useRef, useState} from 'react';
import {getNewFrameBox} from '../../model/reports/pageLayout';
import type {FrameType, Report, ReportFrame} from '../../model/reports/report';
import {useStore, useWorkspaceContext} from '../../stores/context/useStore';
import {createFrame} from '../../stores/reports/createFrames';
import {reportStore} from '../../stores/reports/reportStore';

const MAX_UNDO_COUNT = 100;

export type ReportEditor = ReturnType<typeof useReportEditor>;

/** The edits of one report. Each is saved at once and can be undone while the editor is open. */
export function useReportEditor(report: Report) {
  const context = useWorkspaceContext();
  const save = useStore(reportStore, state => state.save);
  const [history, setHistory] = useState<Report[]>([]);
  const [selectedId, select] = useState<string | null>(null);
  const [saveError, setSaveError] = useState<unknown>(null);
  const lastMergeKey = useRef<string | null>(null);
  const {frames} = report;

  function saveReport(next: Report): void {
    save(next).then(() => setSaveError(null), setSaveError);
  }

  /** Consecutive changes with one `mergeKey`, such as keystrokes, are undone together. */
  function changeReport(next: Report, mergeKey: string | null = null): void {
    if (mergeKey === null || mergeKey !== lastMergeKey.current) {
      setHistory([...history, report].slice(-MAX_UNDO_COUNT));
    }
    lastMergeKey.current = mergeKey;
    saveReport(next);
  }

  return {
    report,
    selectedFrame: frames.find(frame => frame.id === selectedId) ?? null,
    canUndo: history.length > 0,
    saveError,
    select,
    change: changeReport,
    retrySave: () => saveReport(report),

    undo() {
      lastMergeKey.current = null;
      setHistory(history.slice(0, -1));
      saveReport({...history[history.length - 1], name: report.name});
    },

    addFrame(type: FrameType) {
      const frame = createFrame(context, type, getNewFrameBox(type, report));
      changeReport({...report, frames: [...frames, frame]});
      select(frame.id);
    },

    replaceFrame(frame: ReportFrame, mergeKey?: string) {
      const newFrames = frames.map(other => (other.id === frame.id ? frame : other));
      changeReport({...report, frames: newFrames}, mergeKey ? `${frame.id} ${mergeKey}` : null);
    },

    removeFrame(frame: ReportFrame) {
      changeReport({...report, frames: frames.filter(other => other !== frame)});
    },

    reorderFrame(frame: ReportFrame, position: 'front' | 'back') {
      const others = frames.filter(other => other !== frame);
      changeReport({
        ...report,
        frames: position === 'front' ? [...others, frame] : [frame, ...others],
      });
    },
  };
}
