import type { Schemas } from '../../../../api/types';
import { AppText, Button, Row, SelectField, Sheet } from '../../../../components';

type Columns = Schemas['StudentColumns'];

const FIELDS: { name: keyof Columns; label: string }[] = [
  { name: 'name', label: 'Full name' },
  { name: 'firstName', label: 'First name' },
  { name: 'lastName', label: 'Last name' },
  { name: 'email', label: 'Email' },
  { name: 'phone', label: 'Phone' },
  { name: 'batch', label: 'Batch' },
];

interface Props {
  columns: Columns;
  sourceColumns: Schemas['StudentImportSourceColumn'][];
}

function getColumnName(sourceColumns: Props['sourceColumns'], index: number): string {
  return sourceColumns[index]?.header || `Column ${index + 1}`;
}

/** One line for each field that is read from the file. */
export function ColumnSummary({ columns, sourceColumns }: Props) {
  return FIELDS.map(({ name, label }) => {
    const index = columns[name];
    return (
      typeof index === 'number' && (
        <Row key={name}>
          <AppText color="textSecondary">{label}</AppText>
          <AppText variant="label" align="right" numberOfLines={1} isFlexible>
            {`“${getColumnName(sourceColumns, index)}”`}
          </AppText>
        </Row>
      )
    );
  });
}

export function ColumnSheet({
  columns,
  sourceColumns,
  onChange,
  onClose,
}: Props & { onChange(columns: Columns): void; onClose(): void }) {
  const choices = [
    { value: null, label: 'Not used' },
    ...sourceColumns.map(({ example }, index) => ({
      value: index,
      label: getColumnName(sourceColumns, index),
      description: example,
    })),
  ];
  return (
    <Sheet
      title="Match the columns"
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      {FIELDS.map(({ name, label }) => (
        <SelectField
          key={name}
          label={label}
          choices={choices}
          value={columns[name] ?? null}
          onChange={index => onChange({ ...columns, [name]: index })}
        />
      ))}
    </Sheet>
  );
}
