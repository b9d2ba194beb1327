import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {DirectoryEntry} from '../../../api/generated';
import {FLOATING_BUTTON_CLEARANCE} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useRefreshControl} from '../../../components/useRefreshControl';
import {useStyles} from '../../../context/ThemeContext';
import type {Theme} from '../../../theme';
import {ClientRow} from './ClientRow';
import {ListCell} from './ListCell';
import type {ClientSection} from './sections';

// Two rows beyond the screen. A keystroke in the search renders every mounted row.
const DRAW_DISTANCE = 140;
// By default the list keeps the first visible row in view, which would hide new search results.
const NO_SCROLL_ANCHORING = {disabled: true};

type ListItem =
  string | {entry: DirectoryEntry; isFirst: boolean; isLast: boolean};

interface ClientListProps {
  sections: ClientSection[];
  todayDate: string;
  /** The list scrolls to its top whenever this changes. */
  scrollResetKey: string;
  header: ReactElement;
  emptyState: ReactElement;
  onSelect(clientId: string): void;
  onRefresh(): unknown;
}

export function ClientList({
  sections,
  todayDate,
  scrollResetKey,
  header,
  emptyState,
  onSelect,
  onRefresh,
}: ClientListProps) {
  const styles = useStyles(createStyles);
  const list = useRef<FlashListRef<ListItem>>(null);
  const items = useMemo(() => sections.flatMap(buildItems), [sections]);
  const refreshControl = useRefreshControl(onRefresh);

  useEffect(() => {
    list.current?.scrollToTop({animated: false});
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={list}
      data={items}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={({item}) =>
        typeof item === 'string' ? (
          <Text
            role="heading"
            variant="label"
            weight="semibold"
            color="primary"
            style={styles.sectionTitle}>
            {item}
          </Text>
        ) : (
          <ClientRow {...item} todayDate={todayDate} onSelect={onSelect} />
        )
      }
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

function buildItems({title, entries}: ClientSection): ListItem[] {
  const rows = entries.map((entry, index) => ({
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return title && rows.length > 0 ? [title, ...rows] : rows;
}

const getItemKey = (item: ListItem) =>
  typeof item === 'string' ? item : item.entry.id;
const getItemType = (item: ListItem) => typeof item;

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    content: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
    sectionTitle: {
      paddingTop: spacing.md,
      paddingBottom: spacing.sm,
      paddingHorizontal: spacing.lg + spacing.xs,
    },
  });
