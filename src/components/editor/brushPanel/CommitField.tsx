import { useState } from 'react';
import type { ReactElement } from 'react';
import { TextField } from '../../TextField';
import type { TextFieldProps } from '../../TextField';

interface CommitFieldProps<Value> extends TextFieldProps {
  /** The present value. */
  shown: string;
  /** Null for text that is no value. */
  read: (typed: string) => Value | null;
  problem: string;
  onCommit: (value: Value) => void;
}

/** Takes its text on Enter or on leaving it. Text that is no value stays, with the reason. */
export function CommitField<Value>({
  shown,
  read,
  problem,
  onCommit,
  ...fieldProps
}: CommitFieldProps<Value>): ReactElement {
  const [edit, setEdit] = useState<{ over: string; typed: string; refused: boolean } | null>(null);
  // Another control has changed the value since, and wins.
  if (edit && edit.over !== shown) setEdit(null);

  const commit = (): void => {
    if (!edit) return;
    const value = read(edit.typed);
    setEdit(value === null ? { ...edit, refused: true } : null);
    if (value !== null) onCommit(value);
  };
  return (
    <TextField
      {...fieldProps}
      labelHidden
      value={edit?.typed ?? shown}
      error={edit?.refused ? problem : undefined}
      onChangeText={(typed) => setEdit({ over: shown, typed, refused: false })}
      onSubmitEditing={commit}
      onBlur={commit}
      autoCorrect={false}
      selectTextOnFocus
      returnKeyType="done"
    />
  );
}
