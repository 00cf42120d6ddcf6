import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { getRejectionReason, type ParseResult } from '../math/parseResult';
import { Button } from './Button';
import { TextField } from './TextField';

type Props = TextInputProps & {
  label: string;
  hint?: string;
  initialText: string;
  parseText: (text: string) => ParseResult<string>;
  onSave: (value: string) => void;
};

/** One validated field with its Save button. Rejected text stays in the field. */
export function TextEditor({ initialText, parseText, onSave, ...fieldProps }: Props) {
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = parseText(text);

  function submitText() {
    setHasSubmitted(true);
    if (result.ok) onSave(result.value);
  }

  return (
    <>
      <TextField
        returnKeyType="done"
        value={text}
        error={hasSubmitted ? getRejectionReason(result) : undefined}
        onChangeText={setText}
        onSubmitEditing={submitText}
        {...fieldProps}
      />
      <Button label="Save" onPress={submitText} />
    </>
  );
}
