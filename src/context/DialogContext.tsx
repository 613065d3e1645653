import { createContext, useContext } from 'react';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
}

/** Shows the confirm dialog, and resolves true only if the user agrees. */
export type Confirm = (question: Question) => Promise<boolean>;

export const DialogContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = useContext(DialogContext);
  if (!confirm) throw new Error('useConfirm needs a DialogHost above it');
  return confirm;
}
