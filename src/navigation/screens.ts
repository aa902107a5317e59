import type { ComponentType } from 'react';
import { ExamPlayerScreen } from '../screens/Attempts/ExamPlayer';
import { ExamStartScreen } from '../screens/Attempts/ExamStart';
import { ResultScreen } from '../screens/Attempts/Result';
import { StudentExamsScreen } from '../screens/Attempts/StudentExams';
import { ContentEditorScreen } from '../screens/Content/ContentEditor';
import { ContentListScreen } from '../screens/Content/ContentList';
import { ContentPlayerScreen } from '../screens/Content/ContentPlayer';
import { DownloadsScreen } from '../screens/Content/Downloads';
import { StudentContentScreen } from '../screens/Content/StudentContent';
import { ExamBuilderScreen } from '../screens/Exams/ExamBuilder';
import { ExamDetailScreen } from '../screens/Exams/ExamDetail';
import { ExamListScreen } from '../screens/Exams/ExamList';
import { ExamPreviewScreen } from '../screens/Exams/ExamPreview';
import { StudentHomeScreen } from '../screens/Home/StudentHome';
import { ContactInstituteScreen } from '../screens/More/ContactInstitute';
import { MenuScreen } from '../screens/More/Menu';
import { SwitchInstituteScreen } from '../screens/More/SwitchInstitute';
import { QuestionBankScreen } from '../screens/Questions/QuestionBank';
import { QuestionEditorScreen } from '../screens/Questions/QuestionEditor';
import type { RootParamList, ScreenProps } from './types';

export type ScreenName = Exclude<keyof RootParamList, 'Tabs'>;

/** Metro inlines each import at its use, so a screen's module loads when it is first opened. */
export const SCREEN_GETTERS = {
  ContactInstitute: () => ContactInstituteScreen,
  ContentEditor: () => ContentEditorScreen,
  ContentList: () => ContentListScreen,
  ContentPlayer: () => ContentPlayerScreen,
  Downloads: () => DownloadsScreen,
  ExamBuilder: () => ExamBuilderScreen,
  ExamDetail: () => ExamDetailScreen,
  ExamPlayer: () => ExamPlayerScreen,
  ExamPreview: () => ExamPreviewScreen,
  Exams: () => ExamListScreen,
  ExamStart: () => ExamStartScreen,
  More: () => MenuScreen,
  QuestionBank: () => QuestionBankScreen,
  QuestionEditor: () => QuestionEditorScreen,
  Result: () => ResultScreen,
  StudentContent: () => StudentContentScreen,
  StudentExams: () => StudentExamsScreen,
  StudentHome: () => StudentHomeScreen,
  SwitchInstitute: () => SwitchInstituteScreen,
} satisfies { [Name in ScreenName]: () => ComponentType<ScreenProps<Name>> };
