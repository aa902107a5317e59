import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, FormTextField, Sheet } from '../../../../components';
import { FormattedText } from '../../components/FormattedText';
import type { ContentForm } from '../contentForm';

export function BodyField({ control }: Pick<ContentForm, 'control'>) {
  const body = useWatch({ control, name: 'body' });
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  return (
    <>
      <FormTextField
        control={control}
        name="body"
        label="Notes"
        hint="Start a line with “# ” for a heading, or “- ” for a bullet."
        multiline
        style={styles.input}
      />
      <Button
        label="Preview"
        icon={Eye}
        variant="outline"
        isSmall
        isDisabled={body.trim() === ''}
        onPress={() => setIsPreviewOpen(true)}
      />
      {isPreviewOpen && (
        <Sheet title="Preview" onClose={() => setIsPreviewOpen(false)}>
          <FormattedText text={body} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 200, maxHeight: 280 } });
