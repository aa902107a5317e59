import { FakeServer } from './FakeServer';
import { registerAttemptRoutes } from './routes/attempts';
import { registerAuthRoutes } from './routes/auth';
import { registerContentRoutes } from './routes/content';
import { registerExamRoutes } from './routes/exams';
import { registerInstituteRoutes } from './routes/institutes';
import { registerQuestionRoutes } from './routes/questions';

/** The in-memory API of Jest and of the preview's `?api=fake`. It applies none of the server's rules. */
export function createFakeApi(): FakeServer {
  const server = new FakeServer();
  registerAttemptRoutes(server);
  registerAuthRoutes(server);
  registerContentRoutes(server);
  registerExamRoutes(server);
  registerInstituteRoutes(server);
  registerQuestionRoutes(server);
  return server;
}
