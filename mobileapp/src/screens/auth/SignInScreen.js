import { signInSchema } from '@coachplan/domain/schemas';
import { AuthFrame } from '../../components/AuthFrame.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { useEmailAuth } from '../../hooks/useEmailAuth.js';
import { useForm } from '../../hooks/useForm.js';
import { EmailInput, PasswordInput } from './credentialInputs.js';

export function SignInScreen({ navigation }) {
  const { signIn } = useEmailAuth();
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    onSubmit: signIn,
  });
  return (
    <AuthFrame back title="Sign in" subtitle="Welcome back.">
      <Card>
        <EmailInput
          {...form.field('email')}
          enterKeyHint="next"
          blurOnSubmit={false}
          onSubmitEditing={() => form.focus('password')}
        />
        <PasswordInput
          {...form.field('password')}
          autoComplete="current-password"
          onSubmitEditing={form.submit}
        />
        <Notice tone="error" text={form.failure} />
        <Button label="Sign in" busy={form.submitting} onPress={form.submit} />
        <Button
          variant="text"
          label="Forgot password"
          onPress={() => navigation.navigate('Recovery', { email: form.values.email })}
        />
      </Card>
      <Button variant="text" label="New here? Sign up" onPress={() => navigation.navigate('SignUp')} />
    </AuthFrame>
  );
}
