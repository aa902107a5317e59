import type { Schemas } from '../../../../api/types';
import { Button, type Action } from '../../../../components';
import { useServerNow } from '../../../../hooks/useServerNow';
import { formatClock, formatTimeSpan } from '../../../../utils/text';
import { findUnfinishedAttempt } from '../../hooks/useExamNavigation';

const HOUR_MS = 60 * 60 * 1000;

function describeUnavailability(exam: Schemas['AssignedExam'], now: number): string | undefined {
  if (findUnfinishedAttempt(exam)) {
    return undefined;
  }
  const waitMs = Date.parse(exam.opensAt) - now;
  if (waitMs > 0) {
    return `Opens in ${waitMs < HOUR_MS ? formatClock(waitMs / 1000) : formatTimeSpan(waitMs)}`;
  }
  if (now >= Date.parse(exam.closesAt)) {
    return 'This test has closed';
  }
  return exam.attemptsLeft === 0 ? 'No attempts left' : undefined;
}

interface Props extends Action {
  exam: Schemas['AssignedExam'];
  isBusy?: boolean;
}

/** Counts down to the opening time and then enables itself. */
export function StartButton({ exam, label, ...buttonProps }: Props) {
  const unavailability = describeUnavailability(exam, useServerNow(1000));
  return (
    <Button
      {...buttonProps}
      label={unavailability ?? label}
      isDisabled={unavailability !== undefined}
    />
  );
}
