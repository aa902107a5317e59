import CirclePlay from 'lucide-react-native/icons/circle-play';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { Schemas } from '../../../api/types';
import { AppText, Column, IconTile, RichText, Row } from '../../../components';

type Target = Pick<Schemas['DoubtResponse'], 'sourceTitle' | 'questionText'>;

/** The question or lecture that a doubt is about. */
export function TargetSummary({ target: { sourceTitle, questionText } }: { target: Target }) {
  const isContent = questionText === null;
  return (
    <Row gap="md" align="flex-start">
      <IconTile
        icon={isContent ? CirclePlay : ClipboardList}
        tone={isContent ? 'info' : 'review'}
      />
      <Column gap="xxs" isFlexible>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {isContent ? 'Lecture' : sourceTitle}
        </AppText>
        <RichText
          text={isContent ? sourceTitle : questionText || 'Picture question'}
          variant="strong"
          numberOfLines={2}
        />
      </Column>
    </Row>
  );
}
