import { CODE_LENGTH, parseCodeInput } from '@coachplan/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { AuthFrame } from '../../components/AuthFrame.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { FieldError } from '../../components/LabelledInput.js';
import { SettingsButton } from '../../components/SettingsButton.js';
import { Text } from '../../components/Text.js';
import { useLink } from '../../hooks/useLink.js';
import { useAccount } from '../../hooks/useSession.js';
import { CodeBoxes } from './CodeBoxes.js';

function ChangeConfirmation({ from, to, ...dialog }) {
  const text = `${from} will no longer see anything of yours. ${to} will see your intake and your weight entries, but not the plans, logs or messages from your time with ${from}.`;
  return (
    <ConfirmDialog title={`Change to ${to}?`} text={text} confirmLabel="Change professional" {...dialog} />
  );
}

export function LinkCodeScreen({ navigation }) {
  const { link } = useAccount();
  const { redeem } = useLink();
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState(null);
  const [newPro, setNewPro] = useState(null);

  const linking = useMutation({
    mutationFn: (replace) => redeem(code, replace),
    // A new link replaces this screen. The link that the client already has doesn't.
    onSuccess: (made) => made.id === link?.id && navigation.goBack(),
    onError: (error) => {
      const asks = error.code === 'confirm_replace';
      setNewPro(asks ? error.pro : null);
      setProblem(asks ? null : error.message);
    },
  });

  const type = (text) => {
    const { value, error } = parseCodeInput(text, code);
    setProblem(error);
    if (!error) setCode(value);
  };
  const submit = () => {
    if (code.length < CODE_LENGTH) setProblem(`Enter all ${CODE_LENGTH} characters`);
    else if (!linking.isPending) linking.mutate(false);
  };

  return (
    <AuthFrame
      icon="key"
      back={Boolean(link)}
      corner={link ? null : <SettingsButton />}
      title={link ? 'Change professional' : 'No plan yet, enter your code'}
      subtitle={`Your ${link ? 'new ' : ''}professional gives you a code of ${CODE_LENGTH} characters.`}
    >
      <Card>
        <CodeBoxes value={code} invalid={Boolean(problem)} onChangeText={type} onSubmitEditing={submit} />
        <FieldError message={problem} />
        <Button label="Link" busy={linking.isPending} onPress={submit} />
        <Text variant="caption">
          They will see your intake, your weight entries and what you record on their plans.
        </Text>
      </Card>
      {link ? null : (
        <Button
          variant="text"
          icon="trending-down"
          label="Weight"
          onPress={() => navigation.navigate('UnlinkedWeight')}
        />
      )}
      {link && newPro ? (
        <ChangeConfirmation
          from={link.pro.displayName}
          to={newPro.displayName}
          busy={linking.isPending}
          onConfirm={() => linking.mutate(true)}
          onCancel={() => setNewPro(null)}
        />
      ) : null}
    </AuthFrame>
  );
}
