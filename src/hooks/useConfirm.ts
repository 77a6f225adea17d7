import {createContext, useCallback, useContext} from 'react';
import type {Theme} from '../utils/themes';
import {ThemeContext} from './usePalette';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<
  ((options: ConfirmOptions, theme: Theme) => Promise<boolean>) | null
>(null);

/** The dialog takes the caller's theme, so it is dark over a dark screen. */
export function useConfirm(): RequestConfirmation {
  const theme = useContext(ThemeContext);
  const requestConfirmation = useContext(ConfirmContext);
  if (!requestConfirmation) {
    throw new Error('useConfirm requires a ConfirmProvider');
  }
  return useCallback(
    options => requestConfirmation(options, theme),
    [requestConfirmation, theme],
  );
}
