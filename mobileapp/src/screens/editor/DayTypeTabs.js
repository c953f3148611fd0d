import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DayTypeChip } from '../../components/DayTypeChip.js';
import { RoundButton } from '../../components/RoundButton.js';
import { weekdayList } from '../../constants/dateWording.js';
import { palette } from '../../constants/theme.js';
import { useEditor, usePart, usePartIds } from './editorContext.js';

// Leaves the end of the tab before in sight, as a sign that the row scrolls.
const PEEK = 48;

function Tab({ id, position, chosen, scrollRef }) {
  const editor = useEditor();
  const ref = useRef(null);
  const label = usePart(`dayTypes.${id}.label`);
  const weekdays = usePart(`dayTypes.${id}.weekdays`) ?? [];
  useEffect(() => {
    if (!chosen) return;
    const row = scrollRef.current;
    ref.current.measureLayout(row.getInnerViewRef(), (x) => row.scrollTo({ x: Math.max(0, x - PEEK) }));
  }, [chosen, position, scrollRef]);
  return (
    <View ref={ref}>
      <DayTypeChip
        title={label || `Day type ${position + 1}`}
        detail={weekdayList(weekdays) || 'No weekdays'}
        chosen={chosen}
        onPress={() => editor.show(`dayTypes.${id}`)}
      />
    </View>
  );
}

export function DayTypeTabs({ shownId }) {
  const editor = useEditor();
  const scrollRef = useRef(null);
  const ids = usePartIds('dayTypes');
  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" aria-label="Day types" style={styles.row}>
          {ids.map((id, position) => (
            <Tab key={id} id={id} position={position} chosen={id === shownId} scrollRef={scrollRef} />
          ))}
        </View>
      </ScrollView>
      <RoundButton
        icon="add"
        label="Add a day type"
        color={palette.primary}
        onPress={() => editor.add('dayTypes')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 8 } });
