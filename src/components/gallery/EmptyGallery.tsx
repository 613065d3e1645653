import type { ReactElement } from 'react';
import { strings } from '../../i18n';
import { ActionButton } from '../ActionButton';
import { Notice } from '../Notice';

interface EmptyGalleryProps {
  onStart: () => void;
  onTemplates: () => void;
}

export function EmptyGallery({ onStart, onTemplates }: EmptyGalleryProps): ReactElement {
  const { emptyTitle, emptyMessage, startDrawing, tryTemplate } = strings.gallery;
  return (
    <Notice icon="film-outline" title={emptyTitle} message={emptyMessage} testID="gallery-empty">
      <ActionButton
        label={startDrawing}
        icon="brush"
        testID="gallery-start-drawing"
        onPress={onStart}
      />
      <ActionButton
        label={tryTemplate}
        icon="sparkles"
        kind="secondary"
        testID="gallery-try-template"
        onPress={onTemplates}
      />
    </Notice>
  );
}
