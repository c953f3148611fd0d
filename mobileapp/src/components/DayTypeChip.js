import { StyleSheet } from 'react-native';
import { palette, radius, size } from '../constants/theme.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** One tab of a row that shows a plan a day type at a time. */
export function DayTypeChip({ title, detail, chosen, onPress }) {
  return (
    <Touchable
      role="tab"
      aria-selected={chosen}
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen]}
    >
      <Text variant="strong" color={chosen ? palette.onDark : palette.text} numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" color={chosen ? palette.onDark : palette.secondary} numberOfLines={1}>
        {detail}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    minWidth: 88,
    maxWidth: 220,
    minHeight: size.target + 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radius.input,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.primary },
});
