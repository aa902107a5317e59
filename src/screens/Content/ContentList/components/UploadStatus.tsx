import Pause from 'lucide-react-native/icons/pause';
import Upload from 'lucide-react-native/icons/upload';
import { useRestartUpload } from '../../../../api/content';
import { getCodeMessage } from '../../../../api/errorMessages';
import type { Schemas } from '../../../../api/types';
import { Button, Notice, Row, UploadProgress } from '../../../../components';
import { useContentServices } from '../../../../context/ContentContext';
import { useAction } from '../../../../hooks/useAction';
import type { Transfer } from '../../../../modules/transfers/TransferQueue';
import { formatSizeProgress } from '../../../../utils/fileSizes';
import { describeUpload, getTransferRatio } from '../../contentText';
import { useContentDeletion } from '../../hooks/useContentDeletion';
import { useContentFilePicker, type FileKind } from '../../hooks/useContentFilePicker';
import { useRecord } from '../../hooks/useRecord';

type Content = Schemas['ContentSummary'];

const BUTTON_PROPS = { variant: 'outline', isSmall: true, isFlexible: true } as const;

function CancelButton({ content }: { content: Content }) {
  const { confirmDeletion } = useContentDeletion();
  return <Button {...BUTTON_PROPS} label="Cancel" onPress={() => confirmDeletion(content)} />;
}

function RunningUpload({ content, upload }: { content: Content; upload: Transfer }) {
  const { uploads } = useContentServices();
  return (
    <>
      <UploadProgress
        label={`Upload of ${content.title}`}
        ratio={getTransferRatio(upload)}
        statusText={describeUpload(upload)}
        isActive={upload.status === 'active'}
      />
      <Row>
        <CancelButton content={content} />
        {upload.status === 'paused' ? (
          <Button
            {...BUTTON_PROPS}
            variant="soft"
            label="Resume"
            icon={Upload}
            onPress={() => uploads.resumeTransfer(upload.id)}
          />
        ) : (
          <Button
            {...BUTTON_PROPS}
            label="Pause"
            icon={Pause}
            onPress={() => uploads.pauseTransfer(upload.id)}
          />
        )}
      </Row>
    </>
  );
}

/** An upload that has failed, or that this phone is not sending. */
function StoppedUpload({ content, upload }: { content: Content; upload?: Transfer }) {
  const { uploads } = useContentServices();
  const pickFile = useContentFilePicker();
  const restartMutation = useRestartUpload();
  const runAction = useAction();
  const errorCode = upload?.errorCode ?? content.failureCode;
  const canRetrySameFile = upload !== undefined && errorCode !== 'invalid_media';
  const progress = formatSizeProgress(content.uploadedBytes, content.sizeBytes);

  const chooseFile = () =>
    runAction(async () => {
      const file = await pickFile(content.kind as FileKind);
      if (file) {
        await restartMutation.mutateAsync({ id: content.id, file });
      }
    });

  return (
    <>
      {errorCode ? (
        <Notice tone="danger" title="Upload failed." message={getCodeMessage(errorCode)} />
      ) : (
        <Notice
          tone="info"
          message={`Not uploading from this phone (${progress} sent). Choosing a file starts again.`}
        />
      )}
      <Row>
        <CancelButton content={content} />
        <Button
          {...BUTTON_PROPS}
          variant={canRetrySameFile ? 'outline' : 'soft'}
          label="Choose file"
          isBusy={restartMutation.isPending}
          onPress={chooseFile}
        />
        {canRetrySameFile && (
          <Button
            {...BUTTON_PROPS}
            variant="soft"
            label="Retry"
            onPress={() => uploads.resumeTransfer(upload.id)}
          />
        )}
      </Row>
    </>
  );
}

export function UploadStatus({ content }: { content: Content }) {
  const upload = useRecord(useContentServices().uploads.records, content.id);
  return upload && upload.status !== 'failed' ? (
    <RunningUpload content={content} upload={upload} />
  ) : (
    <StoppedUpload content={content} upload={upload} />
  );
}
