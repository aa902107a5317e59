import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { getCodeMessage } from '../../../../api/errorMessages';
import { EmptyState, ImageSourceSheet } from '../../../../components';
import { ProgressCard } from '../../components/ProgressCard';
import { usePhotoQuestion } from '../../hooks/usePhotoQuestion';

export function ImportFailure({ errorCode }: { errorCode: string }) {
  const navigation = useNavigation();
  const photo = usePhotoQuestion();
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  if (photo.isPending) {
    return <ProgressCard title="Reading your photo" message="You can correct the text next." />;
  }
  return (
    <>
      <EmptyState
        icon={FileX}
        title="Couldn’t read this file"
        message={getCodeMessage(errorCode)}
        action={
          errorCode === 'pdf_without_text'
            ? { label: 'Add from a photo', onPress: () => setIsPickingPhoto(true) }
            : { label: 'Choose another file', onPress: navigation.goBack }
        }
      />
      {isPickingPhoto && (
        <ImageSourceSheet onPick={photo.mutateAsync} onClose={() => setIsPickingPhoto(false)} />
      )}
    </>
  );
}
