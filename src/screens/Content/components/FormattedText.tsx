import { StyleSheet } from 'react-native';
import { AppText, Column, RichText, Row } from '../../../components';
import { spacing } from '../../../theme';

const HEADING_PREFIX = /^#+\s+/;
const BULLET_PREFIX = /^[-*•]\s+/;

function TextLine({ line }: { line: string }) {
  if (HEADING_PREFIX.test(line)) {
    return (
      <AppText variant="heading" role="heading" style={styles.heading}>
        {line.replace(HEADING_PREFIX, '')}
      </AppText>
    );
  }
  if (BULLET_PREFIX.test(line)) {
    return (
      <Row align="flex-start">
        <AppText variant="input" color="link" aria-hidden>
          •
        </AppText>
        <Column isFlexible>
          <RichText variant="input" text={line.replace(BULLET_PREFIX, '')} />
        </Column>
      </Row>
    );
  }
  return <RichText variant="input" text={line} />;
}

/** Each line of `text` is a heading ("# "), a bullet ("- ") or a paragraph. */
export function FormattedText({ text }: { text: string }) {
  const lines = text.split('\n').map(line => line.trim());
  return (
    <Column gap="sm">
      {lines.filter(Boolean).map((line, index) => (
        <TextLine key={index} line={line} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm } });
