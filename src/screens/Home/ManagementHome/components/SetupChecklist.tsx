import Check from 'lucide-react-native/icons/check';
import {
  Badge,
  Button,
  HeroCard,
  HeroHeading,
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
        <HeroHeading
          title="Set up your institute"
          message={`${doneCount} of ${steps.length} steps done`}
        />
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
