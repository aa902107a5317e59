import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Schemas } from '../api/types';

export type AuthParamList = {
  SignIn: undefined;
  VerifyCode: { contact: string };
};

export type TabParamList = {
  Exams: undefined;
  Fees: { view?: Schemas['InvoiceView'] } | undefined;
  LiveClasses: undefined;
  ManagementHome: undefined;
  More: undefined;
  /** A null `batchId` lists the students who are in no batch. */
  People: { role?: Schemas['Role']; batchId?: string | null } | undefined;
  QuestionBank: undefined;
  /** `filters`, such as ["status:overdue"], replaces the remembered filters of that report. */
  Reports: { reportKey: string; filters?: string[] } | undefined;
  StudentContent: undefined;
  StudentExams: undefined;
  StudentHome: undefined;
  TeacherHome: undefined;
};

/** A tab's screen is also a stack screen, for the roles that reach it from More. */
export type RootParamList = TabParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  AnswerDoubts: { group: Schemas['DoubtGroupDetail'] };
  Batches: undefined;
  Classrooms: undefined;
  ContactInstitute: undefined;
  ExamAlerts: { examId: string };
  /** `contentId` edits that item. Without it, the editor creates one. */
  ContentEditor: { contentId?: string };
  ContentList: undefined;
  ContentPlayer: { contentId: string };
  DoubtGroup: { targetId: string };
  DoubtGroups: undefined;
  DoubtThread: { targetId: string };
  Downloads: undefined;
  ExamAnalysis: { examId: string };
  DraftEditor: { importId: string; draft: Schemas['QuestionDraft'] };
  /** `exam` edits that exam. `initialValues` pre-fills a new one. */
  ExamBuilder: { exam?: Schemas['ExamResponse']; initialValues?: Partial<Schemas['ExamResponse']> };
  ExamDetail: { examId: string };
  ExamPlayer: { attemptId: string };
  ExamPreview: { title: string; paper: Schemas['PreviewRequest'] };
  ExamStart: { examId: string };
  ImportQuestions: { subjectId?: string };
  ImportReview: { importId: string };
  LiveClassDetail: { liveClassId: string };
  /** `liveClass` edits that class. */
  LiveClassEditor: { liveClass?: Schemas['LiveClassResponse'] };
  LiveClassRoom: { liveClassId: string };
  LiveMonitor: { examId: string };
  ProctorReport: { attemptId: string };
  LatestResult: { examId: string };
  Notifications: undefined;
  Planner: undefined;
  InstituteSettings: undefined;
  InvoiceDetail: { invoiceId: string; startsPayment?: boolean };
  MemberDetail: { memberId: string };
  /** `member` edits that member. `role` pre-fills a new one. */
  MemberEditor: { member?: Schemas['MemberResponse']; role?: Schemas['Role'] };
  NewInvoice: { student?: Schemas['MemberResponse']; batchIds?: string[] };
  Progress: undefined;
  QuestionAnalysis: { examId: string; questionId: string; batchId?: string };
  /** `question` edits that question. `initialValues` pre-fills a new one. */
  QuestionEditor: {
    question?: Schemas['QuestionResponse'];
    initialValues?: Partial<Schemas['QuestionCreate']>;
  };
  /** For a lecture, `attemptId` and `questionText` are null. */
  RaiseDoubt: Pick<
    Schemas['DoubtResponse'],
    'targetId' | 'attemptId' | 'sourceTitle' | 'questionText'
  >;
  Regrade: { examId: string; examTitle: string; question: Schemas['StaffQuestion'] };
  /** `questionId` opens that question's solution. */
  Result: { attemptId: string; questionId?: string };
  StudentDoubts: undefined;
  StudentImport: undefined;
  Subjects: undefined;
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
