import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import {
  Button,
  Card,
  Column,
  ListRow,
  Row,
  RowGroup,
  SectionHeader,
  StatRow,
  Touchable,
} from '../../../../components';
import type { ScreenProps } from '../../../../navigation/types';
import { joinDetails, selectPlural } from '../../../../utils/text';
import { FeeHero } from '../../../Fees/components/FeeHero';
import type { Overview } from '../hooks/useOverview';
import { AttentionSection } from './AttentionSection';

const VISIBLE_CLASSROOM_COUNT = 4;

export function Dashboard({ overview }: { overview: Overview }) {
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  const { counts, fees, batches, allocations } = overview;
  const openClassrooms = () => navigation.push('Classrooms');
  const stats = [
    {
      label: selectPlural(counts.studentCount, 'Student'),
      count: counts.studentCount,
      onPress: () => navigation.push('People'),
    },
    {
      label: selectPlural(batches.length, 'Batch', 'Batches'),
      count: batches.length,
      onPress: () => navigation.push('Batches'),
    },
    {
      label: selectPlural(counts.teacherCount, 'Teacher'),
      count: counts.teacherCount,
      onPress: () => navigation.push('People', { role: 'teacher' }),
    },
  ];

  return (
    <>
      <Touchable onPress={() => navigation.navigate('Tabs', { screen: 'Fees' })}>
        <FeeHero summary={fees} figure="collectedAmount" />
      </Touchable>
      <Card>
        <Row>
          {stats.map(({ label, count, onPress }) => (
            <Column key={label} isFlexible>
              <Touchable onPress={onPress}>
                <StatRow stats={[{ label, value: count.toLocaleString('en') }]} />
              </Touchable>
            </Column>
          ))}
        </Row>
      </Card>
      <Row gap="md">
        <Button
          label="Enrol student"
          icon={Plus}
          variant="soft"
          isFlexible
          onPress={() => navigation.navigate('MemberEditor', {})}
        />
        <Button
          label="Import list"
          icon={Upload}
          variant="outline"
          isFlexible
          onPress={() => navigation.navigate('StudentImport')}
        />
      </Row>
      <AttentionSection overview={overview} />
      {allocations.length > 0 && (
        <>
          <SectionHeader
            title="Teacher allocation"
            action={{ label: 'See all', onPress: openClassrooms }}
          />
          <RowGroup>
            {allocations
              .slice(0, VISIBLE_CLASSROOM_COUNT)
              .map(({ id, name, teacherNames, batchNames }) => (
                <ListRow
                  key={id}
                  icon={DoorOpen}
                  tone="review"
                  title={name}
                  subtitle={joinDetails(teacherNames || 'No teacher', batchNames)}
                  onPress={openClassrooms}
                />
              ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
