import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { palette } from '../../constants/theme.js';
import { useNoticeSettings } from '../../hooks/useNoticeSettings.js';
import { Row, Section } from './rows.js';

// The whole row is the control. The platform's switch would be a second, smaller one inside it.
function SwitchRow({ on, onChange, ...row }) {
  return (
    <Touchable role="switch" aria-label={row.label} aria-checked={on} onPress={() => onChange(!on)}>
      <Row {...row}>
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Touchable>
  );
}

export function NoticesSection({ role }) {
  const notices = useNoticeSettings();
  const toggle = (kind) => ({ on: notices[kind], onChange: (on) => notices.set(kind, on) });
  return (
    <Section title="Notifications">
      {role === 'client' ? (
        <SwitchRow icon="restaurant-outline" label="Plan updates" {...toggle('plan')} />
      ) : null}
      <SwitchRow icon="chatbubble-outline" label="New messages" {...toggle('messages')} />
      <Text variant="caption" style={styles.note}>
        Notices appear only while the app is open.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: 14, backgroundColor: palette.secondary },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: palette.card },
  note: { paddingBottom: 10 },
});
