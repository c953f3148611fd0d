import { StyleSheet, Text, TextInput, View } from 'react-native';

// An input method's own Enter, which confirms a word, has this key code.
const COMPOSING = 229;

/** A browser's textarea doesn't grow, so it lies over an unseen copy of its text that does. */
export function GrowingInput({ onEnter, style, ...input }) {
  const onKeyPress = (event) => {
    const { key, isComposing, keyCode } = event.nativeEvent;
    if (!onEnter || key !== 'Enter' || isComposing || keyCode === COMPOSING) return;
    event.preventDefault();
    onEnter();
  };
  return (
    <View>
      <Text aria-hidden style={[style, styles.copy]}>{`${input.value || input.placeholder}\u200b`}</Text>
      <TextInput
        multiline
        autoComplete="off"
        enterKeyHint={onEnter ? 'next' : undefined}
        onKeyPress={onKeyPress}
        style={[style, styles.input]}
        {...input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  copy: { visibility: 'hidden' },
  input: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
});
