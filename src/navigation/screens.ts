import type { ComponentType } from 'react';
import { ExamPlayerScreen } from '../screens/Attempts/ExamPlayer';
import { ExamStartScreen } from '../screens/Attempts/ExamStart';
import { ResultScreen } from '../screens/Attempts/Result';
import { StudentExamsScreen } from '../screens/Attempts/StudentExams';
import { ExamBuilderScreen } from '../screens/Exams/ExamBuilder';
import { ExamDetailScreen } from '../screens/Exams/ExamDetail';
import { ExamListScreen } from '../screens/Exams/ExamList';
import { ExamPreviewScreen } from '../screens/Exams/ExamPreview';
import { StudentHomeScreen } from '../screens/Home/StudentHome';
import { LiveMonitorScreen } from '../screens/Monitor/LiveMonitor';
import { ProctorReportScreen } from '../screens/Monitor/ProctorReport';
import { ContactInstituteScreen } from '../screens/More/ContactInstitute';
import { MenuScreen } from '../screens/More/Menu';
import { SwitchInstituteScreen } from '../screens/More/SwitchInstitute';
import { DraftEditorScreen } from '../screens/Questions/DraftEditor';
import { ImportQuestionsScreen } from '../screens/Questions/ImportQuestions';
import { ImportReviewScreen } from '../screens/Questions/ImportReview';
import { QuestionBankScreen } from '../screens/Questions/QuestionBank';
import { QuestionEditorScreen } from '../screens/Questions/QuestionEditor';
import type { RootParamList, ScreenProps } from './types';

export type ScreenName = Exclude<keyof RootParamList, 'Tabs'>;

/** Metro inlines each import at its use, so a screen's module loads when it is first opened. */
export const SCREEN_GETTERS = {
  ContactInstitute: () => ContactInstituteScreen,
  DraftEditor: () => DraftEditorScreen,
  ExamBuilder: () => ExamBuilderScreen,
  ExamDetail: () => ExamDetailScreen,
  ExamPlayer: () => ExamPlayerScreen,
  ExamPreview: () => ExamPreviewScreen,
  Exams: () => ExamListScreen,
  ExamStart: () => ExamStartScreen,
  ImportQuestions: () => ImportQuestionsScreen,
  ImportReview: () => ImportReviewScreen,
  LiveMonitor: () => LiveMonitorScreen,
  More: () => MenuScreen,
  ProctorReport: () => ProctorReportScreen,
  QuestionBank: () => QuestionBankScreen,
  QuestionEditor: () => QuestionEditorScreen,
  Result: () => ResultScreen,
  StudentExams: () => StudentExamsScreen,
  StudentHome: () => StudentHomeScreen,
  SwitchInstitute: () => SwitchInstituteScreen,
} satisfies { [Name in ScreenName]: () => ComponentType<ScreenProps<Name>> };
