import { recordKey } from '@coachplan/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { amountText, measurementsText } from '../../constants/bodyWording.js';
import { shortDate } from '../../constants/dateWording.js';
import { palette } from '../../constants/theme.js';
import { useLingering } from '../../hooks/useLingering.js';
import { useSyncState } from '../../hooks/useSync.js';

export const EntryRow = memo(function EntryRow({ entry, today, onEdit }) {
  const key = recordKey({ table: 'bodyEntry', payload: entry });
  const waiting = useLingering(useSyncState((snapshot) => snapshot.waitingKeys.has(key)));
  const weight = `${amountText(entry.weightKg)} kg`;
  const details = [measurementsText(entry), entry.note, waiting && 'Waiting to sync'].filter(Boolean);
  return (
    <Touchable onPress={() => onEdit(entry)}>
      <Card style={styles.card}>
        <View style={styles.words}>
          <Text variant="strong">{shortDate(entry.date, today)}</Text>
          {details.map((text, at) => (
            <Text key={at} variant="caption" numberOfLines={3}>
              {text}
            </Text>
          ))}
        </View>
        <Text variant="cardTitle" color={palette.primary}>
          {weight}
        </Text>
        <Icon name="chevron-forward" size={16} color={palette.secondary} />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1, gap: 1 },
});
