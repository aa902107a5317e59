import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useUploadImage } from '../../api/images';
import { Button } from '../atoms/Button';
import { IconButton } from '../atoms/IconButton';
import { ImageSourceSheet } from '../organisms/ImageSourceSheet';

interface Props {
  label: string;
  isIconOnly?: boolean;
  onUploaded(imageUrl: string): void;
}

export function AddImageButton({ label, isIconOnly, onUploaded }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const uploadMutation = useUploadImage();
  const buttonProps = {
    label,
    icon: ImagePlus,
    isBusy: uploadMutation.isPending,
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      {isIconOnly ? <IconButton {...buttonProps} /> : <Button {...buttonProps} variant="outline" />}
      {isSheetOpen && (
        <ImageSourceSheet
          onPick={async file => onUploaded((await uploadMutation.mutateAsync(file)).url)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
