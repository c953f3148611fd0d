import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { palette, radius, size } from '../constants/theme.js';
import { Button } from './Button.js';
import { Notice } from './Notice.js';
import { Text } from './Text.js';

/** A question, open for as long as it is mounted. Inside a Sheet, make it the sheet's child. */
export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  busy,
  confirmDisabled,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  // The native modal holds the focus inside, which Paper's portal doesn't.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Dialog visible onDismiss={onCancel} style={styles.dialog}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Text variant="section" heading={1}>
                {title}
              </Text>
              {text ? <Text color={palette.secondary}>{text}</Text> : null}
              {children}
              <Notice tone="error" text={error} />
              <Button
                label={confirmLabel}
                danger={danger}
                busy={busy}
                disabled={confirmDisabled}
                onPress={onConfirm}
              />
              {cancelLabel ? <Button variant="text" label={cancelLabel} onPress={onCancel} /> : null}
            </ScrollView>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '85%',
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: radius.hero,
  },
  content: { paddingHorizontal: 20, paddingBottom: 12, gap: size.gap },
});
