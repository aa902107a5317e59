import { useEffect, useId, type PropsWithChildren } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useStore } from '../../hooks/useStore';
import { Column } from '../atoms/Layout';
import { Dialog } from './Dialog';
import { Toast } from './Toast';

/**
 * Draws the toast and the dialog over its children. A native modal covers the root host, so each
 * sheet has a host of its own, and only the one mounted last draws.
 */
export function FeedbackHost({ children }: PropsWithChildren) {
  const hostId = useId();
  const feedback = useFeedback();
  const { hostIds } = feedback;
  const isTopmost = useStore(hostIds).at(-1) === hostId;
  const dialog = useStore(feedback.dialog);
  const toast = useStore(feedback.toast);

  useEffect(() => {
    hostIds.setState([...hostIds.getState(), hostId]);
    return () => hostIds.setState(hostIds.getState().filter(id => id !== hostId));
  }, [hostIds, hostId]);

  return (
    <Column gap="none" isFlexible>
      <Column gap="none" isFlexible collapsable={false} aria-hidden={isTopmost && dialog !== null}>
        {children}
      </Column>
      {isTopmost && dialog && <Dialog {...dialog} />}
      {isTopmost && toast && <Toast message={toast} />}
    </Column>
  );
}
