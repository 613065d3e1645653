import type { ReactElement } from 'react';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScreenHeader } from '../components/ScreenHeader';
import { useAppSelector } from '../hooks/useAppStore';

export function EditorScreen(): ReactElement {
  const name = useAppSelector((state) => state.project.project?.name ?? '');
  return (
    <ScreenFrame testID="editor">
      <ScreenHeader title={name} backTestID="editor-back" />
    </ScreenFrame>
  );
}
