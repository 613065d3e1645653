import { useState } from 'react';
import type { ReactElement } from 'react';
import { MAX_NAME_LENGTH } from '../../config/limits';
import { strings } from '../../i18n';
import { nameProblem, tidyName } from '../../utils/projectNames';
import { ActionButton } from '../ActionButton';
import { TextField } from '../TextField';

const MESSAGES = {
  empty: strings.gallery.nameEmpty,
  tooLong: strings.gallery.nameTooLong(MAX_NAME_LENGTH),
};

interface RenameFormProps {
  name: string;
  /** Why the last attempt to save it failed. */
  failure: string | null;
  onRename: (name: string) => void;
}

export function RenameForm({ name, failure, onRename }: RenameFormProps): ReactElement {
  const [typed, setTyped] = useState(name);
  const [tried, setTried] = useState(false);
  const problem = nameProblem(tidyName(typed));
  // Clearing the field to type afresh is no mistake yet.
  const mistake = problem && (tried || problem === 'tooLong') ? MESSAGES[problem] : undefined;
  const submit = (): void => {
    setTried(true);
    if (!problem) onRename(tidyName(typed));
  };
  return (
    <>
      <TextField
        label={strings.gallery.nameLabel}
        value={typed}
        error={mistake ?? failure ?? undefined}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        testID="gallery-rename-input"
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <ActionButton
        label={strings.gallery.saveName}
        testID="gallery-rename-save"
        onPress={submit}
      />
    </>
  );
}
