import { formatMoney, shoppingByStore } from '@coachplan/domain';
import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Icon } from '../../components/Icon.js';
import { PlanGate } from '../../components/PlanGate.js';
import { Screen, listContent } from '../../components/Screen.js';
import { SettingsButton } from '../../components/SettingsButton.js';
import { Text } from '../../components/Text.js';
import { TickMark } from '../../components/TickMark.js';
import { TopBar } from '../../components/TopBar.js';
import { Touchable } from '../../components/Touchable.js';
import { palette, radius, size } from '../../constants/theme.js';
import { usePlan } from '../../hooks/usePlan.js';
import { useStoredValue } from '../../hooks/useStoredValue.js';

function StoreName({ store }) {
  return (
    <View style={[styles.slice, styles.top]}>
      <Icon name="storefront-outline" />
      <Text variant="cardTitle" heading={2}>
        {store}
      </Text>
    </View>
  );
}

function StoreTotal({ store, total }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`Estimated total at ${store}: ${total}`}
      style={[styles.slice, styles.bottom]}
    >
      <Text variant="capitals" style={styles.words}>
        Estimated total
      </Text>
      <Text variant="section">{total}</Text>
    </View>
  );
}

function Product({ item: { product, brand, quantity }, price, isBought, onPress }) {
  const detail = [brand, quantity].filter(Boolean).join(' · ');
  const color = isBought ? palette.secondary : palette.text;
  return (
    <View style={styles.ground}>
      <Touchable
        role="checkbox"
        aria-checked={isBought}
        aria-label={[product, brand, quantity, price].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.slice}
      >
        <TickMark done={isBought} diameter={26} />
        <View style={styles.words}>
          <Text color={color} style={isBought && styles.struck}>
            {product}
          </Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
        <Text variant="strong" color={color}>
          {price}
        </Text>
      </Touchable>
    </View>
  );
}

function ShoppingList() {
  const { shopItems, currency } = usePlan();
  const [storedIds, saveIds] = useStoredValue('shopping/bought');
  const [clearing, setClearing] = useState(false);
  // Ticks on items that the plan has since lost are dropped.
  const stored = new Set(storedIds);
  const boughtIds = shopItems.map(({ id }) => id).filter((id) => stored.has(id));
  const toggle = (id) =>
    saveIds(stored.has(id) ? boughtIds.filter((held) => held !== id) : [...boughtIds, id]);
  const clear = () => {
    saveIds([]);
    setClearing(false);
  };

  const header = (
    <TopBar
      title="Shopping"
      subtitle={shopItems.length > 0 && `${boughtIds.length} of ${shopItems.length} bought`}
    >
      {boughtIds.length > 0 ? (
        <Button variant="text" label="Clear" onPress={() => setClearing(true)} />
      ) : null}
      <SettingsButton />
    </TopBar>
  );
  return (
    <Screen scroll={false} header={header}>
      <SectionList
        sections={shoppingByStore(shopItems).map((group) => ({
          ...group,
          key: group.store,
          data: group.items,
        }))}
        renderSectionHeader={({ section }) => <StoreName store={section.store} />}
        renderItem={({ item }) => (
          <Product
            item={item}
            price={formatMoney(item.priceCents, currency)}
            isBought={stored.has(item.id)}
            onPress={() => storedIds !== undefined && toggle(item.id)}
          />
        )}
        renderSectionFooter={({ section }) => (
          <StoreTotal store={section.store} total={formatMoney(section.totalCents, currency)} />
        )}
        ListEmptyComponent={
          <EmptyState icon="basket-outline" title="Nothing to buy" text="Your plan has no shopping list." />
        }
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
      {clearing ? (
        <ConfirmDialog
          title="Clear your ticks?"
          text="The list stays, ready for your next shop."
          confirmLabel="Clear ticks"
          onConfirm={clear}
          onCancel={() => setClearing(false)}
        />
      ) : null}
    </Screen>
  );
}

export function ShoppingScreen() {
  return (
    <PlanGate title="Shopping">
      <ShoppingList />
    </PlanGate>
  );
}

// The list draws each store's card in slices, so that a long one is drawn only where it shows.
const styles = StyleSheet.create({
  list: { ...listContent, gap: 0 },
  ground: { backgroundColor: palette.card },
  slice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: size.gap,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 8,
    backgroundColor: palette.card,
  },
  top: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: {
    marginBottom: size.gap,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  words: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
