import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { layout } from '../../styles';
import { seatsFor } from '../../utils/posts';
import Button from '../Button';
import SectionHeading from '../SectionHeading';
import GoingList from '../social/GoingList';
import TicketTypeRow from '../tickets/TicketTypeRow';
import RichText from './RichText';
import SalesNote from './SalesNote';

/** What a post's page has and its card has not. Tickets are listed only while it `isOpen`. */
export default function PostDetails({ post, isOpen }) {
    const navigation = useNavigation();
    return (
        <>
            {isOpen && post.ticketTypes.length > 0 && (
                <View style={layout.stack}>
                    <SectionHeading title="Tickets" />
                    <SalesNote post={post} />
                    {post.ticketTypes.map((type) => (
                        <TicketTypeRow key={type.id} type={type} seats={seatsFor(post, type)} />
                    ))}
                </View>
            )}
            {post.richText.length > 0 && <RichText blocks={post.richText} />}
            {post.status !== 'draft' && <GoingList targetId={post.id} />}
            {post.isOwner && (
                <Button
                    title={`Manage this ${post.kind}`}
                    variant="secondary"
                    onPress={() => navigation.navigate('ManagePost', { id: post.id }, { pop: true })}
                />
            )}
        </>
    );
}
