import BookOpen from 'lucide-react-native/icons/book-open';
import { useSubjects } from '../../../api/institute';
import { RecordListScreen } from '../components/RecordListScreen';
import { SubjectSheet } from '../components/SubjectSheet';

export function SubjectListScreen() {
  const subjects = useSubjects();
  return (
    <RecordListScreen
      title="Subjects"
      noun="subject"
      icon={BookOpen}
      emptyMessage="Subjects organise your questions, lectures and results."
      query={subjects}
      describeRecord={() => ({ tone: 'success' })}
      renderSheet={(subject, onClose) => <SubjectSheet subject={subject} onClose={onClose} />}
    />
  );
}
