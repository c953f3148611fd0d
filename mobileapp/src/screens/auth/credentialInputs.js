import { useState } from 'react';
import { LabelledInput } from '../../components/LabelledInput.js';
import { RoundButton } from '../../components/RoundButton.js';
import { palette } from '../../constants/theme.js';

export function EmailInput(props) {
  return (
    <LabelledInput
      label="Email"
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordInput(props) {
  const [shown, setShown] = useState(false);
  const toggle = (
    <RoundButton
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={shown ? 'Hide password' : 'Show password'}
      ground="none"
      color={palette.secondary}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <LabelledInput
      label="Password"
      icon="lock-closed-outline"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={toggle}
      {...props}
    />
  );
}
