import { Card } from '../../../../components';
import { FormattedText } from '../../components/FormattedText';
import { useViewTracking } from '../hooks/useViewTracking';

export function TextReader({ contentId, text }: { contentId: string; text: string }) {
  useViewTracking(contentId);
  return (
    <Card>
      <FormattedText text={text} />
    </Card>
  );
}
