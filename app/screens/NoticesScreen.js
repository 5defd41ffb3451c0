import { useFocusEffect } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useCallback } from 'react';
import Badge from '../components/Badge';
import EmptyState from '../components/EmptyState';
import ListRow from '../components/ListRow';
import MemberScreen from '../components/MemberScreen';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import { markNoticesRead, openNotice, useNotices } from '../hooks/useNotices';
import { formatAgo } from '../utils/time';

const TITLE = 'Notices';

const renderNotice = ({ item: notice }) => (
    <ListRow
        icon={Bell}
        title={notice.title}
        subtitle={`${notice.body}\n${formatAgo(notice.createdAt)}`}
        right={notice.readAt ? undefined : <Badge title="New" tone="primary" />}
        onPress={notice.data?.screen && (() => openNotice(notice))}
    />
);

export default function NoticesScreen() {
    const notices = useNotices();
    // On leaving, so that what is new stays marked while it is being read.
    useFocusEffect(useCallback(() => markNoticesRead, []));

    const empty = (
        <EmptyState
            icon={Bell}
            title="Nothing yet"
            message="News of your reservations, tickets and friends lands here."
        />
    );

    return (
        <MemberScreen title={TITLE}>
            {() => (
                <Screen title={TITLE} scroll={false}>
                    <PagedList query={notices} renderItem={renderNotice} empty={empty} />
                </Screen>
            )}
        </MemberScreen>
    );
}
