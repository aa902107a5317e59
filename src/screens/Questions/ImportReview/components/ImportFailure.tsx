import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { getCodeMessage } from '../../../../api/errorMessages';
import { EmptyState, ImageSourceSheet } from '../../../../components';
import { PhotoProgressCard } from '../../components/ProgressCard';
import { usePhotoQuestion } from '../../hooks/usePhotoQuestion';

export function ImportFailure({ errorCode }: { errorCode: string }) {
  const navigation = useNavigation();
  const photoMutation = usePhotoQuestion();
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  if (photoMutation.isPending) {
    return <PhotoProgressCard />;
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
        <ImageSourceSheet
          onPick={photoMutation.mutateAsync}
          onClose={() => setIsPickingPhoto(false)}
        />
      )}
    </>
  );
}
