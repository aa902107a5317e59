import type { Paper, Progress } from '../../../modules/answerQueue/progress';

export type QuestionStatus = 'answered' | 'review' | 'unanswered' | 'answeredReview' | 'unseen';

function getQuestionStatus(progress: Progress, questionId: string): QuestionStatus {
  const answer = progress.answers[questionId];
  if (answer?.values.length) {
    return answer.markedForReview ? 'answeredReview' : 'answered';
  }
  if (answer?.markedForReview) {
    return 'review';
  }
  return questionId in progress.timeSpentMs ? 'unanswered' : 'unseen';
}

export function listQuestionStatuses(paper: Paper, progress: Progress): QuestionStatus[] {
  return paper.questions.map(question => getQuestionStatus(progress, question.id));
}

export function countStatuses(statuses: QuestionStatus[], ...counted: QuestionStatus[]): number {
  return statuses.filter(status => counted.includes(status)).length;
}
