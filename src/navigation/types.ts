import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Schemas } from '../api/types';

export type AuthParamList = {
  SignIn: undefined;
  VerifyCode: { contact: string };
};

export type TabParamList = {
  Exams: undefined;
  More: undefined;
  QuestionBank: undefined;
  StudentExams: undefined;
  StudentHome: undefined;
};

/** A tab's screen is also a stack screen, for the roles that reach it from More. */
export type RootParamList = TabParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  ContactInstitute: undefined;
  DraftEditor: { importId: string; draft: Schemas['QuestionDraft'] };
  /** `exam` edits that exam. `initialValues` pre-fills a new one. */
  ExamBuilder: { exam?: Schemas['ExamResponse']; initialValues?: Partial<Schemas['ExamResponse']> };
  ExamDetail: { examId: string };
  ExamPlayer: { attemptId: string };
  ExamPreview: { title: string; paper: Schemas['PreviewRequest'] };
  ExamStart: { examId: string };
  ImportQuestions: { subjectId?: string };
  ImportReview: { importId: string };
  LiveMonitor: { examId: string };
  ProctorReport: { attemptId: string };
  /** `question` edits that question. `initialValues` pre-fills a new one. */
  QuestionEditor: {
    question?: Schemas['QuestionResponse'];
    initialValues?: Partial<Schemas['QuestionCreate']>;
  };
  Result: { attemptId: string };
  SwitchInstitute: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type AuthScreenProps<Name extends keyof AuthParamList> = NativeStackScreenProps<
  AuthParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}

type AppParamList = RootParamList;
