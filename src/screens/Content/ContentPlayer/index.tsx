import CloudOff from 'lucide-react-native/icons/cloud-off';
import {
  AppText,
  Column,
  EmptyState,
  Header,
  QueryPlaceholder,
  Screen,
  ScrollBody,
} from '../../../components';
import { useSession } from '../../../context/MemberContext';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ScreenProps } from '../../../navigation/types';
import { joinDetails } from '../../../utils/text';
import { ContentDoubtRow } from '../../Doubts/components/ContentDoubtRow';
import { ONLINE_CHECK_MESSAGE } from '../hooks/useIsOnlineCheckDue';
import { PictureView } from './components/PictureView';
import { PlaybackView } from './components/PlaybackView';
import { StudentActions } from './components/StudentActions';
import { TextReader } from './components/TextReader';
import { usePlayableContent } from './hooks/usePlayableContent';

export function ContentPlayerScreen({ route }: ScreenProps<'ContentPlayer'>) {
  const { content, localUri, error, isLocked, refetch } = usePlayableContent(
    route.params.contentId,
  );
  const { role } = useSession().member;
  const { formatDate } = useFormatters();

  function renderPlaceholder() {
    if (isLocked) {
      return (
        <EmptyState
          icon={CloudOff}
          title="Go online to continue"
          message={ONLINE_CHECK_MESSAGE}
          action={{ label: 'Try again', onPress: refetch }}
        />
      );
    }
    return <QueryPlaceholder error={error} onRetry={refetch} skeleton="detail" itemCount={1} />;
  }

  if (!content) {
    return (
      <Screen header={<Header title="Lecture" />}>
        <ScrollBody>{renderPlaceholder()}</ScrollBody>
      </Screen>
    );
  }

  const { kind } = content;
  return (
    <Screen
      header={
        <Header
          title={content.subject.name}
          subtitle={content.batch.name}
          isDark={kind !== 'text'}
        />
      }
    >
      {(kind === 'video' || kind === 'audio') && (
        <PlaybackView key={content.id} {...{ content, localUri }} />
      )}
      {kind === 'image' && <PictureView {...{ content, localUri }} />}
      <ScrollBody>
        <Column gap="xxs">
          <AppText variant="title" role="heading">
            {content.title}
          </AppText>
          <AppText color="textSecondary">
            {joinDetails(content.author.name, formatDate(content.publishedAt))}
          </AppText>
        </Column>
        {role === 'student' && <StudentActions content={content} />}
        {content.body !== null && <TextReader contentId={content.id} text={content.body} />}
        {role === 'student' && <ContentDoubtRow content={content} />}
      </ScrollBody>
    </Screen>
  );
}
