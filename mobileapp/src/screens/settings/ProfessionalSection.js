import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { useLink } from '../../hooks/useLink.js';
import { useAccount } from '../../hooks/useSession.js';
import { ActionRow, Row, Section } from './rows.js';

function UnlinkDialog({ proName, onClose }) {
  const { unlink } = useLink();
  const unlinking = useMutation({ mutationFn: unlink });
  return (
    <ConfirmDialog
      danger
      title={`Unlink from ${proName}?`}
      text={`${proName} will no longer see anything of yours, and you will no longer see their plan or messages. Your intake and weight entries stay yours. Linking again takes a new code.`}
      confirmLabel="Unlink"
      busy={unlinking.isPending}
      error={unlinking.error?.message}
      onConfirm={() => unlinking.mutate()}
      onCancel={onClose}
    />
  );
}

export function ProfessionalSection() {
  const navigation = useNavigation();
  const { link } = useAccount();
  const [asking, setAsking] = useState(false);
  if (!link) {
    return (
      <Section title="Your professional">
        <ActionRow icon="key-outline" label="Not linked. Enter a code" onPress={navigation.goBack} />
      </Section>
    );
  }
  return (
    <Section title="Your professional">
      <Row icon="person-outline" label={link.pro.displayName} detail="Linked" />
      <ActionRow icon="clipboard-outline" label="Intake" onPress={() => navigation.navigate('Intake')} />
      <ActionRow
        icon="swap-horizontal"
        label="Change professional"
        onPress={() => navigation.navigate('ChangeProfessional')}
      />
      <ActionRow icon="unlink-outline" label="Unlink" onPress={() => setAsking(true)} />
      {asking ? <UnlinkDialog proName={link.pro.displayName} onClose={() => setAsking(false)} /> : null}
    </Section>
  );
}
