import { StyleSheet, View } from 'react-native';
import { palette } from '../constants/theme.js';
import { useConnectionStore } from '../stores/connection.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function SyncBanner() {
  if (useConnectionStore((state) => state.online)) return null;
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color={palette.onDark} />
      <Text variant="label" color={palette.onDark}>
        Offline — changes will sync
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 8,
    backgroundColor: palette.deep,
  },
});
