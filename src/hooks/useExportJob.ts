import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useProjectSession } from '../context/ProjectSessionContext';
import { runExport } from '../services/export/exportJob';
import { selectIsPro } from '../store/entitlementSlice';
import type { ExportJob, ExportOptions } from '../types/export';
import { useAppStore } from './useAppStore';

export interface ExportRun {
  job: ExportJob | null;
  /** The job was cancelled by the app going to the background. */
  interrupted: boolean;
  start(options: ExportOptions): void;
  /** Cancels a running job, or puts a finished one away. */
  clear(): void;
}

export function useExportJob(): ExportRun {
  const store = useAppStore();
  const { masks, readDrawing } = useProjectSession();
  const [job, setJob] = useState<ExportJob | null>(null);
  const [interrupted, setInterrupted] = useState(false);
  const running = useRef<AbortController | null>(null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'background' || !running.current) return;
      running.current.abort();
      running.current = null;
      setJob(null);
      setInterrupted(true);
    });
    return () => {
      subscription.remove();
      running.current?.abort();
    };
  }, []);

  return {
    job,
    interrupted,
    start(options) {
      const state = store.getState();
      const { project } = state.project;
      if (!project || running.current) return;
      const control = (running.current = new AbortController());
      setInterrupted(false);
      void runExport({
        source: { project, masks, readDrawing },
        options,
        isPro: selectIsPro(state),
        signal: control.signal,
        onChange: (changed) => control.signal.aborted || setJob(changed),
      }).finally(() => {
        if (running.current === control) running.current = null;
      });
    },
    clear() {
      running.current?.abort();
      running.current = null;
      setJob(null);
    },
  };
}
