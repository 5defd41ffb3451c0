import { FlashList } from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { useOnline } from '../hooks/useOnline';
import { colors, layout, space } from '../styles';
import Button from './Button';
import Note from './Note';
import QueryState from './QueryState';
import Spinner from './Spinner';

// A browser has no pull to refresh.
const HAS_REFRESH_BUTTON = Platform.OS === 'web';

/** The list for a `usePagedQuery`, with all its states. `header` and `empty` are elements. */
export default function PagedList({ query, items = query.items, header, empty, padded = true, gap = 0, ...props }) {
    const [isRefreshing, setRefreshing] = useState(false);
    const isOnline = useOnline();
    const offersRefresh = HAS_REFRESH_BUTTON && isOnline && items.length > 0;

    function handleRefresh() {
        if (!isOnline) return;
        setRefreshing(true);
        query.refetch().finally(() => setRefreshing(false));
    }

    function handleEndReached() {
        if (query.hasNextPage && !query.isFetchNextPageError) query.fetchNextPage({ cancelRefetch: false });
    }

    return (
        <View style={layout.fill}>
            {query.data !== undefined && <StaleNote isOnline={isOnline} hasFailed={query.isRefetchError} />}
            <FlashList
                data={items}
                keyExtractor={(item) => item.id}
                ItemSeparatorComponent={SEPARATORS[gap]}
                ListHeaderComponent={header}
                ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
                ListFooterComponent={
                    <Footer query={query} isRefreshing={isRefreshing} onRefresh={offersRefresh && handleRefresh} />
                }
                onEndReached={handleEndReached}
                onEndReachedThreshold={1}
                refreshControl={
                    <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} tintColor={colors.link} />
                }
                // New rows at the top should be seen, not scrolled past.
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
                contentContainerStyle={padded ? styles.padded : undefined}
                {...props}
            />
        </View>
    );
}

function StaleNote({ isOnline, hasFailed }) {
    if (isOnline && !hasFailed) return null;
    return (
        <Note tone="warning" icon={WifiOff} style={styles.stale}>
            {isOnline ? "Couldn't refresh." : "You're offline."} This is what was last loaded.
        </Note>
    );
}

function Footer({ query, isRefreshing, onRefresh }) {
    return (
        <View style={styles.footer}>
            {query.isFetchingNextPage && <Spinner inline />}
            {query.isFetchNextPageError && !query.isFetchingNextPage && (
                <Button variant="link" title="Couldn't load more. Try again" onPress={query.fetchNextPage} />
            )}
            {onRefresh && !query.hasNextPage && (
                <Button variant="link" icon={RefreshCw} title="Refresh" busy={isRefreshing} onPress={onRefresh} />
            )}
        </View>
    );
}

// One component for each gap, made once, so that rows are not remounted on every render.
const SEPARATORS = Object.fromEntries(Object.values(space).map((gap) => [gap, () => <View style={{ height: gap }} />]));

const styles = StyleSheet.create({
    padded: { paddingHorizontal: space.lg, paddingTop: space.lg },
    stale: { borderRadius: 0, paddingVertical: space.sm, paddingHorizontal: space.lg },
    footer: { minHeight: 68, justifyContent: 'center' },
});
