import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Guarded } from '@/components/Guarded';
import { AddButtons } from '@/components/journal/AddButtons';
import { EntryCard } from '@/components/journal/EntryCard';
import { fixed, Stack } from '@/components/layout';
import { LoadFailed } from '@/components/Notice';
import { Screen, useScrollProps } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import {
  isPhoto,
  JOURNAL_FILTERS,
  type JournalEntry,
  type JournalFilter,
  type Month,
} from '@/domain/records';
import { useTimeline } from '@/state/journal';
import { space } from '@/theme/measures';
import { Calendar } from './Calendar';

const renderEntry = ({ item }: { item: JournalEntry }): ReactElement => (
  <View style={styles.entry}>
    <EntryCard entry={item} />
  </View>
);

function Timeline({ filter, header }: { filter: JournalFilter; header: ReactNode }): ReactElement {
  const { data, failed, retry, more } = useTimeline(filter);
  return (
    <FlashList
      {...useScrollProps()}
      data={data}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => (isPhoto(entry) ? 'photo' : 'note')}
      onEndReached={more}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Stack>
          {header}
          {failed && <LoadFailed retry={retry} />}
          {data?.length === 0 && (
            <Text tone="secondary" style={[fixed.centerText, styles.empty]}>
              {copy.journal.empty[filter]}
            </Text>
          )}
        </Stack>
      }
    />
  );
}

export function ProgressScreen(): ReactElement {
  const [month, setMonth] = useState<Month | null>(null);
  const [filter, setFilter] = useState<JournalFilter>('all');
  return (
    <Guarded>
      <Screen list>
        <Timeline
          filter={filter}
          header={
            <>
              <Text variant="page" heading={1}>
                {copy.tabs.Progress}
              </Text>
              <Calendar shown={month} onShow={setMonth} />
              <AddButtons source="progress" />
              <Segmented
                options={JOURNAL_FILTERS}
                names={copy.journal.filters}
                value={filter}
                onChange={setFilter}
              />
            </>
          }
        />
      </Screen>
    </Guarded>
  );
}

const styles = StyleSheet.create({
  entry: { paddingTop: space.md },
  empty: { paddingHorizontal: space.wide, paddingVertical: space.sm },
});
