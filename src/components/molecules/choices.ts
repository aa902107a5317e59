export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface ChoiceProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Turns named records, such as subjects or batches, into choices. */
export function createChoices(records: { id: string; name: string }[] = []): Choice<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
