import { FlashList } from '@shopify/flash-list';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Guarded } from '@/components/Guarded';
import { AddButtons } from '@/components/journal/AddButtons';
import { EntryCard } from '@/components/journal/EntryCard';
import { common, Stack } from '@/components/layout';
import { LoadFailed } from '@/components/Notice';
import { Frame } from '@/components/Screen';
import { useScrollProps } from '@/components/Scroll';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { isPhoto, JOURNAL_FILTERS, type JournalEntry } from '@/domain/records';
import { useTimeline } from '@/state/records/journal';
import { useProgress } from '@/state/view/progress';
import { space } from '@/theme/measures';
import { Calendar } from './Calendar';

const renderEntry = ({ item }: { item: JournalEntry }): ReactElement => (
  <View style={styles.entry}>
    <EntryCard entry={item} />
  </View>
);

function Filter(): ReactElement {
  return (
    <Segmented
      options={JOURNAL_FILTERS}
      names={copy.journal.filters}
      value={useProgress((state) => state.filter)}
      onChange={(filter) => useProgress.setState({ filter })}
    />
  );
}

function Header(): ReactElement {
  return (
    <Stack>
      <Text variant="page" heading={1}>
        {copy.tabs.Progress}
      </Text>
      <Calendar />
      <AddButtons source="progress" />
      <Filter />
    </Stack>
  );
}

function Timeline(): ReactElement {
  const filter = useProgress((state) => state.filter);
  const { data, error, retry, more } = useTimeline(filter);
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
      ListFooterComponent={
        error && (
          <View style={styles.entry}>
            <LoadFailed error={error} retry={retry} />
          </View>
        )
      }
      ListHeaderComponent={
        <Stack>
          <Header />
          {data?.length === 0 && (
            <Text tone="secondary" style={[common.centerText, styles.empty]}>
              {copy.journal.empty[filter]}
            </Text>
          )}
        </Stack>
      }
    />
  );
}

export function ProgressScreen(): ReactElement {
  return (
    <Guarded>
      <Frame>
        <Timeline />
      </Frame>
    </Guarded>
  );
}

const styles = StyleSheet.create({
  entry: { paddingTop: space.md },
  empty: { paddingHorizontal: space.wide, paddingVertical: space.sm },
});
