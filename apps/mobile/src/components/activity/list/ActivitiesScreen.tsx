import { createSelector } from '@reduxjs/toolkit';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import { RefreshControl, StyleSheet } from 'react-native';
import { colors, space } from '../../../constants/theme';
import { useAppSelector } from '../../../hooks/useAccount';
import { useRefresh } from '../../../hooks/useRefresh';
import { buildListItems, type ListItem } from '../../../lib/activity/listItems';
import { selectActivitiesNewestFirst } from '../../../store/selectors';
import { Button, EmptyState, GroupItem, Screen } from '../../common';
import { ReviewPrompt } from '../../connections/ReviewPrompt';
import { WhenLoaded } from '../../sync/WhenLoaded';
import { ActivityRow } from './ActivityRow';
import { MonthHeading } from './MonthHeading';

const selectListItems = createSelector([selectActivitiesNewestFirst], buildListItems);

/** By default FlashList anchors the visible rows, which would leave a new activity hidden above the first one. */
const NO_SCROLL_ANCHORING = { disabled: true };

const getItemKey = (item: ListItem) => item.key;
const getItemType = (item: ListItem) => item.type;

function renderItem({ item }: ListRenderItemInfo<ListItem>) {
  if (item.type === 'month') return <MonthHeading month={item} />;
  return (
    <GroupItem first={item.isFirst} last={item.isLast}>
      <ActivityRow activity={item.activity} />
    </GroupItem>
  );
}

export function ActivitiesScreen() {
  const items = useAppSelector(selectListItems);
  const refresh = useRefresh();

  if (items.length === 0) {
    return (
      <Screen title="Activities" tab refresh={refresh}>
        <WhenLoaded>
          <EmptyState
            icon="map-marker-path"
            title="No rides or snow days yet"
            message="Record one with this phone, or bring them in from your GPS or watch."
          >
            <Button label="Record one" icon="record-circle-outline" onPress={() => router.navigate('/record')} />
            <Button label="Connect or import" kind="secondary" onPress={() => router.push('/settings/connections')} />
          </EmptyState>
        </WhenLoaded>
      </Screen>
    );
  }

  return (
    <Screen title="Activities" tab bare>
      <FlashList
        testID="activity-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        ListHeaderComponent={ReviewPrompt}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl {...refresh} tintColor={colors.secondary} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
