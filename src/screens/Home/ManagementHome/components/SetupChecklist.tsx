import Check from 'lucide-react-native/icons/check';
import {
  AppText,
  Badge,
  Button,
  Column,
  HeroCard,
  ListRow,
  ProgressBar,
  RowGroup,
} from '../../../../components';
import type { Overview } from '../hooks/useOverview';
import { useSetupSteps } from '../hooks/useSetupSteps';

export function SetupChecklist({ overview }: { overview: Overview }) {
  const steps = useSetupSteps(overview);
  const doneCount = steps.filter(step => step.isDone).length;
  const nextStep = steps.find(step => !step.isDone);
  return (
    <>
      <HeroCard>
        <Column gap="xs">
          <AppText variant="title" color="onDark">
            Set up your institute
          </AppText>
          <AppText color="onDarkSecondary">{`${doneCount} of ${steps.length} steps done`}</AppText>
        </Column>
        <ProgressBar ratio={doneCount / steps.length} label="Set-up progress" isOnDark />
        {nextStep && (
          <Button
            label={`Next: ${nextStep.title.toLowerCase()}`}
            variant="accent"
            onPress={nextStep.onPress}
          />
        )}
      </HeroCard>
      <RowGroup>
        {steps.map(({ isDone, ...row }) => (
          <ListRow
            key={row.title}
            {...row}
            tone={isDone ? 'success' : 'neutral'}
            trailing={isDone ? <Badge label="Done" tone="success" icon={Check} /> : undefined}
          />
        ))}
      </RowGroup>
    </>
  );
}
