import CheckoutScreen from '../../screens/CheckoutScreen';
import EditPostScreen from '../../screens/EditPostScreen';
import ManagePostScreen from '../../screens/ManagePostScreen';
import NewPostScreen from '../../screens/NewPostScreen';
import PostScreen from '../../screens/PostScreen';
import TicketScreen from '../../screens/TicketScreen';
import VenuePostsScreen from '../../screens/VenuePostsScreen';

export default [
    { name: 'Post', getComponent: () => PostScreen, path: 'app/post/:id' },
    { name: 'Checkout', getComponent: () => CheckoutScreen, path: 'app/post/:postId/checkout' },
    { name: 'Ticket', getComponent: () => TicketScreen, path: 'app/ticket/:id' },
    { name: 'VenuePosts', getComponent: () => VenuePostsScreen, path: 'app/venue/:venueId/posts' },
    { name: 'NewPost', getComponent: () => NewPostScreen, path: 'app/venue/:venueId/posts/new/:kind' },
    { name: 'ManagePost', getComponent: () => ManagePostScreen, path: 'app/post/:id/manage' },
    { name: 'EditPost', getComponent: () => EditPostScreen, path: 'app/post/:id/edit' },
];
