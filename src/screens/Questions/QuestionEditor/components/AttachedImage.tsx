import { Column, RemoteImage, Row, TextButton } from '../../../../components';

export function AttachedImage({ url, onRemove }: { url: string; onRemove(): void }) {
  return (
    <Column gap="none">
      <RemoteImage url={url} label="Attached picture" maxHeight={220} />
      <Row justify="flex-end">
        <TextButton label="Remove picture" color="danger" onPress={onRemove} />
      </Row>
    </Column>
  );
}
