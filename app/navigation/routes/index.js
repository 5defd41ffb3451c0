import NotFoundScreen from '../../screens/NotFoundScreen';
import accounts from './accounts';
import door from './door';
import media from './media';
import menus from './menus';
import metrics from './metrics';
import moderation from './moderation';
import places from './places';
import reservations from './reservations';
import reviews from './reviews';
import social from './social';
import tickets from './tickets';

/** Every stack screen, as `{name, getComponent, path, options}`. Its code first runs when it opens. */
export const ROUTES = [
    accounts,
    door,
    media,
    menus,
    metrics,
    moderation,
    places,
    reservations,
    reviews,
    social,
    tickets,
    { name: 'NotFound', getComponent: () => NotFoundScreen, path: 'app/*' },
].flat();
