import { TEXT_LIMITS } from '@thenabouts/domain';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { GroupedList, TextField } from '@/components/common';
import { useDraftService } from '@/hooks/editor/useDraftState';
import type { Draft } from '@/models/draft';
import { findFieldError, type TextFieldName } from '@/services/drafts/draftContent';

/** A focused field shows no error up to this length, since "19" is on its way to "1964". */
const UNFINISHED_INPUT_LENGTH = 3;

export function StoryFields({ draft: { id, fields } }: { draft: Draft }) {
  const draftService = useDraftService();
  const [focusedName, setFocusedName] = useState<TextFieldName | null>(null);
  const storyInput = useRef<TextInput>(null);

  function bindField(name: TextFieldName) {
    const value = fields[name];
    const isUnfinished = value.length <= (name === focusedName ? UNFINISHED_INPUT_LENGTH : 0);
    return {
      value,
      errorMessage: isUnfinished ? null : findFieldError(fields, name),
      onChangeText: (text: string) => draftService.setField(id, name, text),
      onFocus: () => setFocusedName(name),
      onBlur: () => setFocusedName((current) => (current === name ? null : current)),
    };
  }

  return (
    <GroupedList isPadded>
      <TextField
        label="Title"
        placeholder="Name this memory"
        lengthLimit={TEXT_LIMITS.title.max}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => storyInput.current?.focus()}
        {...bindField('title')}
      />
      <TextField
        ref={storyInput}
        label="Story"
        placeholder="What happened here?"
        lengthLimit={TEXT_LIMITS.body.max}
        multiline
        {...bindField('body')}
      />
      <TextField
        label="Year"
        hint="Optional. A year or a decade, like 1964 or 1960s."
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        {...bindField('year')}
      />
    </GroupedList>
  );
}
