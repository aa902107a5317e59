import { useState } from 'react';
import type { Draft, DraftChanges } from '../../../../api/questionImports';
import { Button, Row, SegmentedControl, TextField } from '../../../../components';
import { AnswerPicker } from '../../components/AnswerPicker';
import { SIGNED_NUMBER_KEYBOARD } from '../../QuestionEditor/components/NumericKeyFields';

const FORM_CHOICES = [
  { value: true, label: 'As printed' },
  { value: false, label: 'As text' },
];

interface Props {
  draft: Draft;
  onChange(changes: DraftChanges): void;
}

function NumericAnswerField({ draft, onChange }: Props) {
  const savedText = draft.correct[0] ?? '';
  const [text, setText] = useState(savedText);
  const saveAnswer = () => onChange({ correct: text.trim() ? [text.trim()] : [] });
  return (
    <Row align="flex-end">
      <TextField
        label="Correct answer"
        placeholder="A number"
        keyboardType={SIGNED_NUMBER_KEYBOARD}
        isFlexible
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveAnswer}
      />
      <Button label="Save" variant="outline" isDisabled={text === savedText} onPress={saveAnswer} />
    </Row>
  );
}

export function DraftControls({ draft, onChange }: Props) {
  return (
    <>
      {draft.printedImageUrl && (
        <SegmentedControl
          choices={FORM_CHOICES}
          value={draft.isPrinted}
          onChange={isPrinted => onChange({ isPrinted })}
        />
      )}
      {draft.type === 'numeric' ? (
        // The key resets the typed text when the list recycles this card or a key is pasted.
        <NumericAnswerField
          key={`${draft.id}:${draft.correct}`}
          draft={draft}
          onChange={onChange}
        />
      ) : (
        <AnswerPicker
          options={draft.options}
          correct={draft.correct}
          isMultiple={draft.type === 'multi'}
          hasDigitLabels={draft.isPrinted && draft.hasDigitLabels}
          onChange={correct => onChange({ correct })}
        />
      )}
    </>
  );
}
