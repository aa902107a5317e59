import { formatPercent } from '../../utils/text';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Layout';
import { ProgressBar } from '../atoms/ProgressBar';

interface Props {
  ratio: number;
  /** Names the bar for screen readers. */
  label: string;
  statusText: string;
  isActive?: boolean;
}

export function UploadProgress({ ratio, label, statusText, isActive = true }: Props) {
  return (
    <Column gap="sm">
      <ProgressBar label={label} ratio={ratio} color={isActive ? 'accent' : 'inputBorder'} />
      <Row>
        <AppText variant="caption" color="textSecondary" isFlexible>
          {statusText}
        </AppText>
        <AppText variant="badge" isTabular>
          {formatPercent(ratio)}
        </AppText>
      </Row>
    </Column>
  );
}
