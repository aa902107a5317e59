import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../api/errorMessages';
import { Store } from '../utils/Store';
import { createRequiredContext } from './createRequiredContext';

export interface ToastMessage {
  text: string;
  kind: 'success' | 'info' | 'error';
}

export interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null shows only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export interface DialogRequest extends DialogOptions {
  resolve(isConfirmed: boolean): void;
}

/** The state of the toast and the dialog. FeedbackHost draws them. */
export function createFeedback() {
  const toast = new Store<ToastMessage | null>(null);
  const dialog = new Store<DialogRequest | null>(null);
  const hostIds = new Store<string[]>([]);

  function showToast(text: string, kind: ToastMessage['kind'] = 'success'): void {
    AccessibilityInfo.announceForAccessibility(text);
    toast.setState({ text, kind });
  }

  function showError(error: unknown): void {
    showToast(getErrorMessage(error), 'error');
  }

  /** Resolves to true when the user confirms. */
  function requestConfirmation(options: DialogOptions): Promise<boolean> {
    dialog.getState()?.resolve(false);
    return new Promise(resolve => {
      dialog.setState({
        ...options,
        resolve: isConfirmed => {
          dialog.setState(null);
          resolve(isConfirmed);
        },
      });
    });
  }

  return { toast, dialog, hostIds, showToast, showError, requestConfirmation };
}

export const [FeedbackContext, useFeedback] =
  createRequiredContext<ReturnType<typeof createFeedback>>('FeedbackContext');
