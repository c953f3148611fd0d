import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { palette, radius } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function FieldError({ message }) {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="caption" color={palette.error}>
      {message}
    </Text>
  ) : null;
}

/** A text field with its label above and its error beneath. `trailing` sits inside, at the right. */
export function LabelledInput({ label, icon, error, hint, trailing, style, onBlur, ...input }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      <View style={[styles.box, focused && styles.focused, error && styles.invalid]}>
        {icon ? <Icon name={icon} size={18} style={styles.icon} /> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette.secondary}
          style={[styles.input, input.multiline && styles.multiline]}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.input,
    borderWidth: 1.5,
    borderColor: palette.inputBorder,
    backgroundColor: palette.tint,
  },
  focused: { borderColor: palette.deep, backgroundColor: palette.card },
  invalid: { borderColor: palette.error },
  icon: { marginLeft: 14 },
  // Under 16 px, Safari on a phone zooms in on the field. The box shows focus in place of the outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 47,
    paddingHorizontal: 12,
    fontSize: 16,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 92, paddingVertical: 12, textAlignVertical: 'top' },
});
