import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import type { Gear } from '@bikeskilog/core/api';
import type { GearWear } from '@bikeskilog/core/wear';
import { colors, space } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAccount';
import { useRefresh } from '../../hooks/useRefresh';
import { selectWear } from '../../store/wearSelectors';
import { Button, EmptyState, IconButton, Screen, Section } from '../common';
import { ConnectionBanner } from '../connections/ConnectionBanner';
import { WhenLoaded } from '../sync/WhenLoaded';
import { GearCard } from './GearCard';
import { QuiverPrompts } from './QuiverPrompts';
import { Verdict } from './Verdict';

const SECTION_TITLES = ['Bikes', 'Snow', 'Retired'] as const;
type SectionTitle = (typeof SECTION_TITLES)[number];
type ListItem = SectionTitle | GearWear;

function getSectionTitle(gear: Gear): SectionTitle {
  if (gear.retired) return 'Retired';
  return gear.type === 'bike' ? 'Bikes' : 'Snow';
}

function buildListItems(allWear: Iterable<GearWear>): ListItem[] {
  const sorted = [...allWear].sort((a, b) => a.gear.name.localeCompare(b.gear.name));
  return SECTION_TITLES.flatMap((title) => {
    const cards = sorted.filter(({ gear }) => getSectionTitle(gear) === title);
    return cards.length > 0 ? [title, ...cards] : [];
  });
}

const renderItem = ({ item }: { item: ListItem }) => (
  <View style={styles.item}>{typeof item === 'string' ? <Section title={item} /> : <GearCard wear={item} />}</View>
);

const openAddGear = () => router.push('/gear/new');

export function QuiverScreen() {
  const wearByGearId = useAppSelector(selectWear);
  const items = useMemo(() => buildListItems(wearByGearId.values()), [wearByGearId]);
  const refresh = useRefresh();
  const addButton = <IconButton label="Add gear" icon="plus" kind="primary" onPress={openAddGear} />;

  if (items.length === 0) {
    return (
      <Screen title="Quiver" tab action={addButton} refresh={refresh}>
        <ConnectionBanner />
        <QuiverPrompts />
        <WhenLoaded>
          <EmptyState
            icon="bike"
            title="Add your first bike, skis or snowboard."
            message="Each ride and snow day then counts toward its parts, so you know what is due."
          >
            <Button label="Get started" icon="plus" onPress={openAddGear} />
          </EmptyState>
        </WhenLoaded>
      </Screen>
    );
  }

  return (
    <Screen title="Quiver" tab bare action={addButton}>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.gear.id)}
        getItemType={(item) => typeof item}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl {...refresh} tintColor={colors.secondary} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <Verdict />
            <ConnectionBanner />
            <QuiverPrompts />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  header: { gap: space.md, paddingTop: space.xs },
  item: { paddingTop: space.md },
});
