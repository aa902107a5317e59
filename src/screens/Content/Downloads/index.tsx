import Download from 'lucide-react-native/icons/download';
import { EmptyState, Header, List, Notice, Screen } from '../../../components';
import { useContentServices } from '../../../context/ContentContext';
import { useStore } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { ONLINE_CHECK_MESSAGE, useIsOnlineCheckDue } from '../hooks/useIsOnlineCheckDue';
import { DownloadCard } from './components/DownloadCard';
import { StorageCard } from './components/StorageCard';

export function DownloadsScreen({ navigation }: ScreenProps<'Downloads'>) {
  const downloads = useStore(useContentServices().downloads.records);
  const isOnlineCheckDue = useIsOnlineCheckDue();
  return (
    <Screen header={<Header title="Downloads" />}>
      <List
        items={[...downloads].reverse()}
        getKey={download => download.id}
        renderItem={download => <DownloadCard download={download} />}
        header={
          downloads.length > 0 && (
            <>
              {isOnlineCheckDue && <Notice message={ONLINE_CHECK_MESSAGE} />}
              <StorageCard downloads={downloads} />
            </>
          )
        }
        placeholder={
          <EmptyState
            icon={Download}
            message="Download a lecture, and it opens here without a connection."
            action={{
              label: 'Browse lectures',
              onPress: () => navigation.popTo('Tabs', { screen: 'StudentContent' }),
            }}
          />
        }
      />
    </Screen>
  );
}
