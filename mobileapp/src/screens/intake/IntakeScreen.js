import { SEXES } from '@coachplan/domain';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FieldError, LabelledInput } from '../../components/LabelledInput.js';
import { LeaveGuard } from '../../components/LeaveGuard.js';
import { Notice } from '../../components/Notice.js';
import { NotHereYet } from '../../components/PlanGate.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { ToggleChip, chipRow } from '../../components/ToggleChip.js';
import { TopBar } from '../../components/TopBar.js';
import { size } from '../../constants/theme.js';
import { SEX_LABELS } from '../../constants/wording.js';
import { useForm } from '../../hooks/useForm.js';
import { useIntake } from '../../hooks/useIntake.js';
import { useAccount } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';
import { useSessionStore } from '../../stores/session.js';
import { COMMON_INTOLERANCES, formValuesOf, intakeForm } from './intakeForm.js';

const goOnToToday = () => useSessionStore.setState({ intakeDue: false });

function Section({ title, children }) {
  return (
    <Card>
      <Text variant="capitals" heading={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}

function Questions({ form }) {
  const { sex, tags } = form.values;
  const toggle = (tag) =>
    form.setValue('tags', tags.includes(tag) ? tags.filter((held) => held !== tag) : [...tags, tag]);
  return (
    <>
      <Section title="About you">
        <View style={styles.pair}>
          <LabelledInput label="Age" inputMode="numeric" style={styles.half} {...form.field('ageYears')} />
          <LabelledInput
            label="Height (cm)"
            inputMode="decimal"
            style={styles.half}
            {...form.field('heightCm')}
          />
        </View>
        <Text variant="label">Sex</Text>
        <View role="radiogroup" aria-label="Sex" style={chipRow}>
          {SEXES.map((value) => (
            <ToggleChip
              key={value}
              role="radio"
              label={SEX_LABELS[value]}
              chosen={value === sex}
              onPress={() => form.setValue('sex', value)}
            />
          ))}
        </View>
        <FieldError message={form.errorOf('sex')} />
      </Section>
      <Section title="Goal and habits">
        <LabelledInput
          multiline
          label="Goal"
          placeholder="What do you want to achieve?"
          {...form.field('goal')}
        />
        <LabelledInput
          multiline
          label="Usual foods"
          placeholder="What do you eat on a normal day? What do you dislike?"
          {...form.field('foods')}
        />
        <LabelledInput
          multiline
          label="Training schedule"
          placeholder="Which days, at what time, and what kind?"
          {...form.field('training')}
        />
      </Section>
      <Section title="Intolerances">
        <View style={chipRow}>
          {COMMON_INTOLERANCES.map((tag) => (
            <ToggleChip key={tag} label={tag} chosen={tags.includes(tag)} onPress={() => toggle(tag)} />
          ))}
        </View>
        <LabelledInput
          multiline
          label="Other intolerances"
          hint="Separate them with commas."
          {...form.field('intolerances')}
        />
      </Section>
    </>
  );
}

function IntakeForm({ intake, onSave }) {
  const form = useForm({ ...intakeForm, initialValues: formValuesOf(intake), onSubmit: onSave });
  const footer = (
    <>
      <Notice tone="error" text={form.failure ?? (form.errorOf('sex') && 'Choose an answer under Sex.')} />
      <Button label="Save and send" busy={form.submitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen header={<IntakeBar canPutOff={!form.dirty} />} footer={footer}>
      <Questions form={form} />
      <LeaveGuard unsaved={form.dirty && !form.submitting} />
    </Screen>
  );
}

function IntakeBar({ canPutOff }) {
  const { link } = useAccount();
  const isFirst = useSessionStore((session) => session.intakeDue);
  return (
    <TopBar back={!isFirst} title="Intake" subtitle={`${link?.pro.displayName} builds your plan from this`}>
      {isFirst && canPutOff ? <Button variant="text" label="Later" onPress={goOnToToday} /> : null}
    </TopBar>
  );
}

export function IntakeScreen({ navigation }) {
  const { intake, known, save } = useIntake();
  const toast = useToast();

  const saveAndLeave = async (answers) => {
    await save(answers);
    toast.say('Intake saved');
    if (navigation.canGoBack()) navigation.goBack();
    else goOnToToday();
  };
  if (known) return <IntakeForm intake={intake} onSave={saveAndLeave} />;
  return (
    <Screen header={<IntakeBar canPutOff />}>
      <NotHereYet what="Your intake" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: size.gap },
  half: { flex: 1 },
});
