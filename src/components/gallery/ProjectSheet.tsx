import { useState } from 'react';
import type { ReactElement } from 'react';
import { strings } from '../../i18n';
import { ActionButton } from '../ActionButton';
import { Sheet } from '../Sheet';
import { RenameForm } from './RenameForm';

interface ProjectSheetProps {
  name: string;
  busy: boolean;
  failure: string | null;
  onRename: (name: string) => void;
  onDuplicate: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function ProjectSheet({
  name,
  busy,
  failure,
  onRename,
  onDuplicate,
  onDelete,
  onClose,
}: ProjectSheetProps): ReactElement {
  const [renaming, setRenaming] = useState(false);
  return (
    <Sheet title={name} testID="gallery-menu" onClose={onClose}>
      {renaming ? (
        <RenameForm name={name} failure={failure} onRename={onRename} />
      ) : (
        <>
          <ActionButton
            label={strings.gallery.rename}
            icon="pencil"
            kind="secondary"
            disabled={busy}
            testID="gallery-rename"
            onPress={() => setRenaming(true)}
          />
          <ActionButton
            label={strings.gallery.duplicate}
            icon="copy"
            kind="secondary"
            busy={busy}
            testID="gallery-duplicate"
            onPress={onDuplicate}
          />
          <ActionButton
            label={strings.common.delete}
            icon="trash"
            kind="danger"
            disabled={busy}
            testID="gallery-delete"
            onPress={onDelete}
          />
        </>
      )}
    </Sheet>
  );
}
