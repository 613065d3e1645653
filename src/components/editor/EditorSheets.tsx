import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { HoldSheet } from '../timeline/HoldSheet';
import { TracePanel } from '../trace/TracePanel';
import { BrushPanel } from './brushPanel/BrushPanel';
import { OnionPanel } from './OnionPanel';
import { TextSheet } from './TextSheet';

const PANELS = { brush: BrushPanel, onion: OnionPanel, hold: HoldSheet, trace: TracePanel };
export type EditorPanel = keyof typeof PANELS;

interface EditorSheetsProps {
  panel: EditorPanel | null;
  onClose: () => void;
}

export function EditorSheets({ panel, onClose }: EditorSheetsProps): ReactElement | null {
  const writingOn = useAppSelector(
    ({ tools, project }) => tools.tool === 'text' && tools.textDraft && project.currentFrameId,
  );
  if (writingOn) return <TextSheet key={writingOn} frameId={writingOn} />;
  const Panel = panel && PANELS[panel];
  return Panel && <Panel onClose={onClose} />;
}
