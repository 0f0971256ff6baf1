import { emailSchema } from '@thenabouts/domain';
import { useState } from 'react';

import { NoticeBar, PillButton, TextField } from '@/components/common';
import { getErrorMessage } from '@/services/api/apiError';

interface EmailFormProps {
  email: string;
  isSending: boolean;
  error: Error | null;
  onChangeEmail: (email: string) => void;
  onSend: (email: string) => void;
}

export function EmailForm({ email, isSending, error, onChangeEmail, onSend }: EmailFormProps) {
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsedEmail = emailSchema.safeParse(email);

  function submitForm() {
    setHasSubmitted(true);
    if (parsedEmail.success && !isSending) onSend(parsedEmail.data);
  }

  return (
    <>
      <TextField
        label="E-mail address"
        placeholder="name@example.org"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={email}
        errorMessage={hasSubmitted ? parsedEmail.error?.issues[0]?.message : null}
        onChangeText={onChangeEmail}
        onSubmitEditing={submitForm}
      />
      {error && <NoticeBar tone="danger" message={getErrorMessage(error)} />}
      <PillButton
        label={isSending ? 'Sending…' : error ? 'Retry' : 'Send link'}
        isBusy={isSending}
        onPress={submitForm}
      />
    </>
  );
}
