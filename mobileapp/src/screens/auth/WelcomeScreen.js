import { AuthFrame } from '../../components/AuthFrame.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { APP_NAME, DISCLAIMER } from '../../constants/wording.js';
import { useSessionStore } from '../../stores/session.js';

export function WelcomeScreen({ navigation }) {
  const notice = useSessionStore((state) => state.notice);
  return (
    <AuthFrame title={APP_NAME} subtitle="Your meals and training, planned by your own professional.">
      <Notice tone="warning" text={notice} />
      <Card>
        <Button icon="mail-outline" label="Email" onPress={() => navigation.navigate('SignIn')} />
        <Notice icon="medkit-outline" text={DISCLAIMER} />
      </Card>
    </AuthFrame>
  );
}
