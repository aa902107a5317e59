import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText, Column, RichText } from '../../../../components';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { hasEquation } from '../../../../modules/equations/splitRichText';
import { colors, radii, spacing } from '../../../../theme';
import type { QuestionForm } from '../questionForm';

const PREVIEW_DELAY_MS = 150;

interface Props {
  form: QuestionForm;
  name: 'text' | 'explanation' | `options.${number}.text`;
}

/** Shows a field as students will see it, once it holds an equation. */
export function EquationPreview({ form: { control }, name }: Props) {
  const text = useDebouncedValue(useWatch({ control, name }), PREVIEW_DELAY_MS);
  if (!hasEquation(text)) {
    return null;
  }
  return (
    <Column gap="xs" style={styles.preview}>
      <AppText variant="caption" color="textSecondary">
        Preview
      </AppText>
      <RichText text={text} variant="input" />
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.fill },
});
