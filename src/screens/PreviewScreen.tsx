import type { ReactElement } from 'react';
import { Player } from '../components/preview/Player';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScreenHeader } from '../components/ScreenHeader';
import { useAppSelector } from '../hooks/useAppStore';
import { strings } from '../i18n';

export function PreviewScreen(): ReactElement {
  const project = useAppSelector((state) => state.project.project);
  return (
    <ScreenFrame
      testID="preview"
      ground="card"
      header={<ScreenHeader title={strings.preview.title} backTestID="preview-back" />}
    >
      {project && <Player project={project} />}
    </ScreenFrame>
  );
}
