import CheckoutScreen from '../../screens/CheckoutScreen';
import EditPostScreen from '../../screens/EditPostScreen';
import ManagePostScreen from '../../screens/ManagePostScreen';
import NewPostScreen from '../../screens/NewPostScreen';
import PostScreen from '../../screens/PostScreen';
import TicketScreen from '../../screens/TicketScreen';
import VenuePostsScreen from '../../screens/VenuePostsScreen';

export default [
    { name: 'Post', component: PostScreen, path: 'app/post/:id' },
    { name: 'Checkout', component: CheckoutScreen, path: 'app/post/:postId/checkout' },
    { name: 'Ticket', component: TicketScreen, path: 'app/ticket/:id' },
    { name: 'VenuePosts', component: VenuePostsScreen, path: 'app/venue/:venueId/posts' },
    { name: 'NewPost', component: NewPostScreen, path: 'app/venue/:venueId/posts/new/:kind' },
    { name: 'ManagePost', component: ManagePostScreen, path: 'app/post/:id/manage' },
    { name: 'EditPost', component: EditPostScreen, path: 'app/post/:id/edit' },
];
