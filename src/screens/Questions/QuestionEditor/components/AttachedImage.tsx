import { Button, Column, RemoteImage } from '../../../../components';

export function AttachedImage({ url, onRemove }: { url: string; onRemove(): void }) {
  return (
    <Column gap="sm">
      <RemoteImage url={url} label="Attached picture" maxHeight={220} />
      <Button label="Remove picture" variant="dangerOutline" isSmall onPress={onRemove} />
    </Column>
  );
}
