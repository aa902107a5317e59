import { useNavigation } from '@react-navigation/native';
import { useUploadImage } from '../../../api/images';
import { useSplitRecognizedText } from '../../../api/questionImports';
import { useApiMutation } from '../../../api/useApiMutation';
import { usePlatform } from '../../../context/AppContext';
import { useFeedback } from '../../../context/FeedbackContext';
import type { LocalFile } from '../../../platform/files';
import { createOption } from '../QuestionEditor/questionForm';

/** Reads a photo on the device, uploads it, and opens the editor with both. */
export function usePhotoQuestion(subjectId?: string) {
  const navigation = useNavigation();
  const { textRecognizer } = usePlatform();
  const { showToast } = useFeedback();
  const uploadMutation = useUploadImage();
  const splitTextMutation = useSplitRecognizedText();

  return useApiMutation(async (file: LocalFile) => {
    const [image, recognizedText] = await Promise.all([
      uploadMutation.mutateAsync(file),
      // The photo is a complete question without its text.
      textRecognizer.recognizeText(file.uri).catch(() => ''),
    ]);
    const { text, optionTexts } = await splitTextMutation.mutateAsync(recognizedText);
    if (!recognizedText) {
      showToast('We couldn’t read any text. The photo is attached.', 'error');
    }
    navigation.navigate('QuestionEditor', {
      initialValues: {
        source: 'image',
        subjectId,
        text,
        imageUrl: image.url,
        options: optionTexts.map(optionText => createOption({ text: optionText })),
        // The photo shows the options in their printed order.
        keepsOptionOrder: optionTexts.length > 0 || null,
      },
    });
  });
}
