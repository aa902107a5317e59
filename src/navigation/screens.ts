import type { ComponentType } from 'react';
import { ExamAnalysisScreen } from '../screens/Analysis/ExamAnalysis';
import { QuestionAnalysisScreen } from '../screens/Analysis/QuestionAnalysis';
import { RegradeScreen } from '../screens/Analysis/Regrade';
import { ExamPlayerScreen } from '../screens/Attempts/ExamPlayer';
import { ExamStartScreen } from '../screens/Attempts/ExamStart';
import { ResultScreen } from '../screens/Attempts/Result';
import { StudentExamsScreen } from '../screens/Attempts/StudentExams';
import { ContentEditorScreen } from '../screens/Content/ContentEditor';
import { ContentListScreen } from '../screens/Content/ContentList';
import { ContentPlayerScreen } from '../screens/Content/ContentPlayer';
import { DownloadsScreen } from '../screens/Content/Downloads';
import { StudentContentScreen } from '../screens/Content/StudentContent';
import { AnswerDoubtsScreen } from '../screens/Doubts/AnswerDoubts';
import { DoubtGroupScreen } from '../screens/Doubts/DoubtGroup';
import { DoubtGroupsScreen } from '../screens/Doubts/DoubtGroups';
import { DoubtThreadScreen } from '../screens/Doubts/DoubtThread';
import { RaiseDoubtScreen } from '../screens/Doubts/RaiseDoubt';
import { StudentDoubtsScreen } from '../screens/Doubts/StudentDoubts';
import { ExamAlertsScreen } from '../screens/Exams/ExamAlerts';
import { ExamBuilderScreen } from '../screens/Exams/ExamBuilder';
import { ExamDetailScreen } from '../screens/Exams/ExamDetail';
import { ExamListScreen } from '../screens/Exams/ExamList';
import { ExamPreviewScreen } from '../screens/Exams/ExamPreview';
import { InvoiceDetailScreen } from '../screens/Fees/InvoiceDetail';
import { InvoiceListScreen } from '../screens/Fees/InvoiceList';
import { NewInvoiceScreen } from '../screens/Fees/NewInvoice';
import { ManagementHomeScreen } from '../screens/Home/ManagementHome';
import { StudentHomeScreen } from '../screens/Home/StudentHome';
import { TeacherHomeScreen } from '../screens/Home/TeacherHome';
import { LiveClassDetailScreen } from '../screens/LiveClasses/ClassDetail';
import { LiveClassEditorScreen } from '../screens/LiveClasses/ClassEditor';
import { LiveClassListScreen } from '../screens/LiveClasses/ClassList';
import { LiveClassRoomScreen } from '../screens/LiveClasses/Room';
import { LiveMonitorScreen } from '../screens/Monitor/LiveMonitor';
import { ProctorReportScreen } from '../screens/Monitor/ProctorReport';
import { ContactInstituteScreen } from '../screens/More/ContactInstitute';
import { MenuScreen } from '../screens/More/Menu';
import { SwitchInstituteScreen } from '../screens/More/SwitchInstitute';
import { InboxScreen } from '../screens/Notifications/Inbox';
import { LatestResultScreen } from '../screens/Notifications/LatestResult';
import { MemberDetailScreen } from '../screens/People/MemberDetail';
import { MemberEditorScreen } from '../screens/People/MemberEditor';
import { MemberListScreen } from '../screens/People/MemberList';
import { StudentImportScreen } from '../screens/People/StudentImport';
import { PlannerScreen } from '../screens/Planner';
import { ProgressScreen } from '../screens/Progress';
import { DraftEditorScreen } from '../screens/Questions/DraftEditor';
import { ImportQuestionsScreen } from '../screens/Questions/ImportQuestions';
import { ImportReviewScreen } from '../screens/Questions/ImportReview';
import { QuestionBankScreen } from '../screens/Questions/QuestionBank';
import { QuestionEditorScreen } from '../screens/Questions/QuestionEditor';
import { ReportViewerScreen } from '../screens/Reports/ReportViewer';
import { BatchListScreen } from '../screens/Setup/BatchList';
import { ClassroomListScreen } from '../screens/Setup/ClassroomList';
import { InstituteSettingsScreen } from '../screens/Setup/InstituteSettings';
import { SubjectListScreen } from '../screens/Setup/SubjectList';
import type { RootParamList, ScreenProps } from './types';

export type ScreenName = Exclude<keyof RootParamList, 'Tabs'>;

/** Metro inlines each import at its use, so a screen's module loads when it is first opened. */
export const SCREEN_GETTERS = {
  AnswerDoubts: () => AnswerDoubtsScreen,
  Batches: () => BatchListScreen,
  Classrooms: () => ClassroomListScreen,
  ContactInstitute: () => ContactInstituteScreen,
  ContentEditor: () => ContentEditorScreen,
  ContentList: () => ContentListScreen,
  ContentPlayer: () => ContentPlayerScreen,
  DoubtGroup: () => DoubtGroupScreen,
  DoubtGroups: () => DoubtGroupsScreen,
  DoubtThread: () => DoubtThreadScreen,
  Downloads: () => DownloadsScreen,
  DraftEditor: () => DraftEditorScreen,
  ExamAlerts: () => ExamAlertsScreen,
  ExamAnalysis: () => ExamAnalysisScreen,
  ExamBuilder: () => ExamBuilderScreen,
  ExamDetail: () => ExamDetailScreen,
  ExamPlayer: () => ExamPlayerScreen,
  ExamPreview: () => ExamPreviewScreen,
  Exams: () => ExamListScreen,
  ExamStart: () => ExamStartScreen,
  Fees: () => InvoiceListScreen,
  ImportQuestions: () => ImportQuestionsScreen,
  ImportReview: () => ImportReviewScreen,
  InstituteSettings: () => InstituteSettingsScreen,
  InvoiceDetail: () => InvoiceDetailScreen,
  LatestResult: () => LatestResultScreen,
  LiveClassDetail: () => LiveClassDetailScreen,
  LiveClassEditor: () => LiveClassEditorScreen,
  LiveClasses: () => LiveClassListScreen,
  LiveClassRoom: () => LiveClassRoomScreen,
  LiveMonitor: () => LiveMonitorScreen,
  ManagementHome: () => ManagementHomeScreen,
  MemberDetail: () => MemberDetailScreen,
  MemberEditor: () => MemberEditorScreen,
  More: () => MenuScreen,
  NewInvoice: () => NewInvoiceScreen,
  Notifications: () => InboxScreen,
  People: () => MemberListScreen,
  Planner: () => PlannerScreen,
  ProctorReport: () => ProctorReportScreen,
  Progress: () => ProgressScreen,
  QuestionAnalysis: () => QuestionAnalysisScreen,
  QuestionBank: () => QuestionBankScreen,
  QuestionEditor: () => QuestionEditorScreen,
  RaiseDoubt: () => RaiseDoubtScreen,
  Regrade: () => RegradeScreen,
  Reports: () => ReportViewerScreen,
  Result: () => ResultScreen,
  StudentContent: () => StudentContentScreen,
  StudentDoubts: () => StudentDoubtsScreen,
  StudentExams: () => StudentExamsScreen,
  StudentHome: () => StudentHomeScreen,
  StudentImport: () => StudentImportScreen,
  Subjects: () => SubjectListScreen,
  SwitchInstitute: () => SwitchInstituteScreen,
  TeacherHome: () => TeacherHomeScreen,
} satisfies { [Name in ScreenName]: () => ComponentType<ScreenProps<Name>> };
