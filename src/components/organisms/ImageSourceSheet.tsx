import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { usePlatform } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import type { LocalFile } from '../../platform/files';
import type { ImageSource } from '../../platform/imagePicker';
import { ListRow, RowGroup } from '../molecules/ListRow';
import { Sheet } from './Sheet';

interface Props {
  onPick(file: LocalFile): unknown;
  onClose(): void;
}

export function ImageSourceSheet({ onPick, onClose }: Props) {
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
