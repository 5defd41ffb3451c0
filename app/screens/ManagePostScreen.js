import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { View } from 'react-native';
import EmptyState from '../components/EmptyState';
import PagedList from '../components/PagedList';
import OwnedPost from '../components/posts/OwnedPost';
import PostMenu from '../components/posts/PostMenu';
import PostRow from '../components/posts/PostRow';
import SalesNote from '../components/posts/SalesNote';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import SectionHeading from '../components/SectionHeading';
import OrderRow from '../components/tickets/OrderRow';
import SalesSummary from '../components/tickets/SalesSummary';
import { useDebounced } from '../hooks/useDebounced';
import { useOrders } from '../hooks/usePosts';
import { layout } from '../styles';

export default function ManagePostScreen({ route }) {
    return (
        <OwnedPost id={route.params.id} title="Manage post">
            {(post) => {
                const hasSales = post.ticketTypes.length > 0 && post.status !== 'draft';
                return (
                    <Screen title={`Manage ${post.kind}`} subtitle={post.venue.name} scroll={!hasSales}>
                        {hasSales ? <Sales post={post} /> : <Overview post={post} />}
                    </Screen>
                );
            }}
        </OwnedPost>
    );
}

function Overview({ post, children }) {
    return (
        <View style={layout.stack}>
            <PostRow post={post} showVenue={false} />
            <PostMenu post={post} />
            <SalesNote post={post} />
            {children}
        </View>
    );
}

function Sales({ post }) {
    const [typed, setTyped] = useState('');
    const name = useDebounced(typed.trim(), 300);
    const orders = useOrders(post.id, name);

    const header = (
        <Overview post={post}>
            <SectionHeading title="Sales" />
            <SalesSummary postId={post.id} />
            <SectionHeading title="Orders" />
            <SearchField label="Find a buyer" value={typed} onChangeText={setTyped} maxLength={40} />
        </Overview>
    );
    return (
        <PagedList
            query={orders}
            header={header}
            renderItem={({ item }) => <OrderRow key={item.id} order={item} />}
            empty={<EmptyState compact icon={ReceiptText} title={name ? 'No buyer by that name' : 'No orders yet'} />}
        />
    );
}
