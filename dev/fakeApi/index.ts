import { FakeServer } from './FakeServer';
import { registerAttemptRoutes } from './routes/attempts';
import { registerAuthRoutes } from './routes/auth';
import { registerExamRoutes } from './routes/exams';
import { registerInstituteRoutes } from './routes/institutes';
import { registerProctoringRoutes } from './routes/proctoring';
import { registerQuestionImportRoutes } from './routes/questionImports';
import { registerQuestionRoutes } from './routes/questions';

/** The in-memory API of Jest and of the preview's `?api=fake`. It applies none of the server's rules. */
export function createFakeApi(): FakeServer {
  const server = new FakeServer();
  registerAttemptRoutes(server);
  registerAuthRoutes(server);
  registerExamRoutes(server);
  registerInstituteRoutes(server);
  registerProctoringRoutes(server);
  registerQuestionImportRoutes(server);
  registerQuestionRoutes(server);
  return server;
}
