import type { ComponentType } from 'react';
import { ExamPlayerScreen } from '../screens/Attempts/ExamPlayer';
import { ExamStartScreen } from '../screens/Attempts/ExamStart';
import { ResultScreen } from '../screens/Attempts/Result';
import { StudentExamsScreen } from '../screens/Attempts/StudentExams';
import { ExamAlertsScreen } from '../screens/Exams/ExamAlerts';
import { ExamBuilderScreen } from '../screens/Exams/ExamBuilder';
import { ExamDetailScreen } from '../screens/Exams/ExamDetail';
import { ExamListScreen } from '../screens/Exams/ExamList';
import { ExamPreviewScreen } from '../screens/Exams/ExamPreview';
import { StudentHomeScreen } from '../screens/Home/StudentHome';
import { LiveMonitorScreen } from '../screens/Monitor/LiveMonitor';
import { ProctorReportScreen } from '../screens/Monitor/ProctorReport';
import { TeacherHomeScreen } from '../screens/Home/TeacherHome';
import { ContactInstituteScreen } from '../screens/More/ContactInstitute';
import { MenuScreen } from '../screens/More/Menu';
import { SwitchInstituteScreen } from '../screens/More/SwitchInstitute';
import { InboxScreen } from '../screens/Notifications/Inbox';
import { LatestResultScreen } from '../screens/Notifications/LatestResult';
import { PlannerScreen } from '../screens/Planner';
import { QuestionBankScreen } from '../screens/Questions/QuestionBank';
import { QuestionEditorScreen } from '../screens/Questions/QuestionEditor';
import type { RootParamList, ScreenProps } from './types';

export type ScreenName = Exclude<keyof RootParamList, 'Tabs'>;

/** Metro inlines each import at its use, so a screen's module loads when it is first opened. */
export const SCREEN_GETTERS = {
  ContactInstitute: () => ContactInstituteScreen,
  ExamAlerts: () => ExamAlertsScreen,
  ExamBuilder: () => ExamBuilderScreen,
  ExamDetail: () => ExamDetailScreen,
  ExamPlayer: () => ExamPlayerScreen,
  ExamPreview: () => ExamPreviewScreen,
  Exams: () => ExamListScreen,
  ExamStart: () => ExamStartScreen,
  LiveMonitor: () => LiveMonitorScreen,
  More: () => MenuScreen,
  ProctorReport: () => ProctorReportScreen,
  LatestResult: () => LatestResultScreen,
  Notifications: () => InboxScreen,
  Planner: () => PlannerScreen,
  QuestionBank: () => QuestionBankScreen,
  QuestionEditor: () => QuestionEditorScreen,
  Result: () => ResultScreen,
  StudentExams: () => StudentExamsScreen,
  StudentHome: () => StudentHomeScreen,
  SwitchInstitute: () => SwitchInstituteScreen,
  TeacherHome: () => TeacherHomeScreen,
} satisfies { [Name in ScreenName]: () => ComponentType<ScreenProps<Name>> };
