import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useUploadImage } from '../../api/images';
import { usePlatform } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import type { LocalFile } from '../../platform/files';
import type { ImageSource } from '../../platform/imagePicker';
import { Button } from '../atoms/Button';
import { IconButton } from '../atoms/IconButton';
import { ListRow, RowGroup } from '../molecules/ListRow';
import { Sheet } from '../organisms/Sheet';

interface SheetProps {
  onPick(file: LocalFile): unknown;
  onClose(): void;
}

export function ImageSourceSheet({ onPick, onClose }: SheetProps) {
  const { imagePicker } = usePlatform();
  const runAction = useAction();

  // The sheet stays open under the picker: iOS dismisses a picker together with its presenter.
  const pickImage = (source: ImageSource) =>
    runAction(async () => {
      const file = await imagePicker.pickImage(source);
      if (file) {
        onClose();
        await onPick(file);
      }
    });

  return (
    <Sheet title="Add a picture" onClose={onClose}>
      <RowGroup>
        <ListRow icon={Camera} title="Take a photo" onPress={() => pickImage('camera')} />
        <ListRow icon={Images} title="Choose from photos" onPress={() => pickImage('library')} />
      </RowGroup>
    </Sheet>
  );
}

interface Props {
  label: string;
  isIconOnly?: boolean;
  onUploaded(imageUrl: string): void;
}

export function AddImageButton({ label, isIconOnly, onUploaded }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const upload = useUploadImage();
  const buttonProps = {
    label,
    icon: ImagePlus,
    isBusy: upload.isPending,
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      {isIconOnly ? <IconButton {...buttonProps} /> : <Button {...buttonProps} variant="outline" />}
      {isSheetOpen && (
        <ImageSourceSheet
          onPick={async file => onUploaded((await upload.mutateAsync(file)).url)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
