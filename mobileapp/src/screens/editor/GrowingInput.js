import { TextInput } from 'react-native';

/** An input that wraps and grows with its text. With `onEnter`, Enter calls it and adds no line. */
export function GrowingInput({ onEnter, ...input }) {
  const enter = onEnter && { submitBehavior: 'submit', enterKeyHint: 'next', onSubmitEditing: onEnter };
  return <TextInput multiline scrollEnabled={false} {...enter} {...input} />;
}
