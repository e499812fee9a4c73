import {createContext, use} from 'react';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type Confirm = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm>(() => {
  throw new Error('useConfirm requires a ConfirmProvider');
});

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: "What you typed hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Returns a function that asks the user in a sheet and resolves with the decision. */
export function useConfirm(): Confirm {
  return use(ConfirmContext);
}
