import { FakeServer } from './FakeServer';
import { registerAnalysisRoutes } from './routes/analysis';
import { registerAttemptRoutes } from './routes/attempts';
import { registerAuthRoutes } from './routes/auth';
import { registerContentRoutes } from './routes/content';
import { registerDoubtRoutes } from './routes/doubts';
import { registerExamRoutes } from './routes/exams';
import { registerInstituteRoutes } from './routes/institutes';
import { registerInvoiceRoutes } from './routes/invoices';
import { registerLiveClassRoutes } from './routes/liveClasses';
import { registerMemberRoutes } from './routes/members';
import { registerNotificationRoutes } from './routes/notifications';
import { registerPlannerRoutes } from './routes/planner';
import { registerProctoringRoutes } from './routes/proctoring';
import { registerQuestionImportRoutes } from './routes/questionImports';
import { registerQuestionRoutes } from './routes/questions';
import { registerReportRoutes } from './routes/reports';

/** The in-memory API of Jest and of the preview's `?api=fake`. It applies none of the server's rules. */
export function createFakeApi(): FakeServer {
  const server = new FakeServer();
  registerAnalysisRoutes(server);
  registerAttemptRoutes(server);
  registerAuthRoutes(server);
  registerContentRoutes(server);
  registerDoubtRoutes(server);
  registerExamRoutes(server);
  registerInstituteRoutes(server);
  registerInvoiceRoutes(server);
  registerLiveClassRoutes(server);
  registerMemberRoutes(server);
  registerNotificationRoutes(server);
  registerPlannerRoutes(server);
  registerProctoringRoutes(server);
  registerQuestionImportRoutes(server);
  registerQuestionRoutes(server);
  registerReportRoutes(server);
  return server;
}
