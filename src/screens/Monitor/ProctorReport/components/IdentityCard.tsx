import { StyleSheet } from 'react-native';
import { useReviewIdentity } from '../../../../api/proctoring';
import type { Schemas } from '../../../../api/types';
import {
  AppText,
  Badge,
  Button,
  Card,
  Column,
  RemoteImage,
  Row,
  type BadgeProps,
} from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { colors, radii, spacing } from '../../../../theme';

type Verdict = Schemas['IdentityVerdict'];

const VERDICT_BADGES: Record<Verdict, BadgeProps> = {
  confirmed: { label: 'Verified', tone: 'success' },
  flagged: { label: 'Flagged', tone: 'warning' },
};

function Photo({
  label,
  url,
  absenceText,
}: {
  label: string;
  url: string | null;
  absenceText: string;
}) {
  return (
    <Column gap="xs" isFlexible>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {url ? (
        <RemoteImage url={url} label={label} />
      ) : (
        <Column justify="center" style={styles.absentPhoto}>
          <AppText variant="caption" color="textSecondary" align="center">
            {absenceText}
          </AppText>
        </Column>
      )}
    </Column>
  );
}

export function IdentityCard({
  attemptId,
  report,
}: {
  attemptId: string;
  report: Schemas['ProctorReport'];
}) {
  const reviewMutation = useReviewIdentity(attemptId);
  const runAction = useAction();
  const { identity } = report.student;

  function getButtonProps(verdict: Verdict) {
    return {
      isFlexible: true,
      isDisabled: identity === verdict,
      isBusy: reviewMutation.isPending && reviewMutation.variables === verdict,
      onPress: () =>
        runAction(() => reviewMutation.mutateAsync(verdict), {
          successMessage: `Identity ${verdict}`,
        }),
    };
  }

  return (
    <Card>
      <Row>
        <AppText variant="heading" role="heading" isFlexible>
          Identity
        </AppText>
        <Badge {...(identity ? VERDICT_BADGES[identity] : { label: 'Not checked yet' })} />
      </Row>
      <Row gap="md" align="stretch">
        <Photo
          label="This test’s selfie"
          url={report.selfieUrl}
          absenceText="Deleted after 90 days"
        />
        <Photo
          label="Reference photo"
          url={report.referencePhotoUrl}
          absenceText="The first selfie you confirm is kept here"
        />
      </Row>
      {report.selfieUrl && (
        <Row>
          <Button label="Flag" variant="dangerOutline" {...getButtonProps('flagged')} />
          <Button label="Confirm identity" variant="soft" {...getButtonProps('confirmed')} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  absentPhoto: {
    flexGrow: 1,
    minHeight: 120,
    padding: spacing.md,
    borderRadius: radii.marker,
    backgroundColor: colors.fill,
  },
});
