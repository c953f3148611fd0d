import { LIMITS } from '@coachplan/domain';
import { displayNameSchema, signUpSchema } from '@coachplan/domain/schemas';
import { AuthFrame } from '../../components/AuthFrame.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { LabelledInput } from '../../components/LabelledInput.js';
import { Notice } from '../../components/Notice.js';
import { useEmailAuth } from '../../hooks/useEmailAuth.js';
import { useForm } from '../../hooks/useForm.js';
import { EmailInput, PasswordInput } from './credentialInputs.js';

// The API can do without a name, but a professional needs one to tell clients apart.
const schema = signUpSchema.extend({ displayName: displayNameSchema });

export function SignUpScreen({ navigation }) {
  const { signUp } = useEmailAuth();
  const form = useForm({
    initialValues: { displayName: '', email: '', password: '' },
    schema,
    onSubmit: signUp,
  });
  const thenGoTo = (name) => ({
    enterKeyHint: 'next',
    blurOnSubmit: false,
    onSubmitEditing: () => form.focus(name),
  });
  return (
    <AuthFrame back title="Sign up" subtitle="Next, you enter the code from your professional.">
      <Card>
        <LabelledInput
          label="Name"
          icon="person-outline"
          autoComplete="name"
          autoCapitalize="words"
          {...form.field('displayName')}
          {...thenGoTo('email')}
        />
        <EmailInput {...form.field('email')} {...thenGoTo('password')} />
        <PasswordInput
          {...form.field('password')}
          hint={`At least ${LIMITS.passwordMinChars} characters`}
          autoComplete="new-password"
          onSubmitEditing={form.submit}
        />
        <Notice tone="error" text={form.failure} />
        <Button label="Create account" busy={form.submitting} onPress={form.submit} />
      </Card>
      <Button variant="text" label="Have an account? Sign in" onPress={() => navigation.popTo('SignIn')} />
    </AuthFrame>
  );
}
