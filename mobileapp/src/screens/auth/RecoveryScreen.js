import { recoverSchema } from '@coachplan/domain/schemas';
import { useState } from 'react';
import { View } from 'react-native';
import { AuthFrame } from '../../components/AuthFrame.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { useForm } from '../../hooks/useForm.js';
import { useRecovery } from '../../hooks/useRecovery.js';
import { EmailInput } from './credentialInputs.js';

export function RecoveryScreen({ route }) {
  const { requestLink } = useRecovery();
  const [sent, setSent] = useState(null);
  const form = useForm({
    initialValues: { email: route.params?.email ?? '' },
    schema: recoverSchema,
    onSubmit: async (request) => {
      setSent(null);
      setSent(await requestLink(request));
    },
  });
  return (
    <AuthFrame back icon="mail" title="Forgot password" subtitle="We send you a link to choose a new one.">
      <Card>
        <EmailInput {...form.field('email')} enterKeyHint="send" onSubmitEditing={form.submit} />
        <Notice tone="error" text={form.failure} />
        {sent ? (
          <View role="alert">
            <Notice tone="success" text={sent} />
          </View>
        ) : null}
        <Button label="Send reset link" busy={form.submitting} onPress={form.submit} />
      </Card>
    </AuthFrame>
  );
}
