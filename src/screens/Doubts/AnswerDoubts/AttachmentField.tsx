import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import type { Schemas } from '../../../api/types';
import {
  AddImageButton,
  Button,
  Card,
  IconButton,
  Row,
  TitleBlock,
  UploadProgress,
} from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { AnswerMedia } from '../components/AnswerMedia';
import { useRecordingUpload } from './useRecordingUpload';

interface Attachment {
  url: string;
  kind: 'image' | Schemas['RecordingKind'];
}

interface Props {
  value: Attachment | null;
  onChange(value: Attachment | null): void;
}

export function AttachmentField({ value, onChange }: Props) {
  const { pickRecording, cancelUpload, isUploading, uploadedRatio } = useRecordingUpload();
  const runAction = useAction();

  const attachRecording = (kind: Schemas['RecordingKind']) =>
    runAction(async () => {
      const url = await pickRecording(kind);
      if (url) {
        onChange({ url, kind });
      }
    });

  if (isUploading) {
    return (
      <Card>
        <UploadProgress ratio={uploadedRatio} label="Upload" statusText="Uploading" />
        <Button label="Cancel" variant="outline" isSmall onPress={cancelUpload} />
      </Card>
    );
  }
  if (value) {
    return (
      <Card>
        <AnswerMedia {...value} />
        <Button
          label="Remove attachment"
          variant="dangerOutline"
          isSmall
          onPress={() => onChange(null)}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Row>
        <TitleBlock title="Attach" caption="A picture, or audio or video up to 100 MB" />
        <AddImageButton
          label="Attach a picture"
          isIconOnly
          onUploaded={url => onChange({ url, kind: 'image' })}
        />
        <IconButton icon={Mic} label="Attach audio" onPress={() => attachRecording('audio')} />
        <IconButton icon={Video} label="Attach video" onPress={() => attachRecording('video')} />
      </Row>
    </Card>
  );
}
