import { createURL } from 'expo-linking';
import { API_URL } from '../config';
import { ROUTES } from './routes';
import { TABS } from './Tabs';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const linking = {
    prefixes: [createURL('/'), API_URL],
    config: {
        // A reloaded or shared inner screen gets the tabs beneath it, so that Back has somewhere to go.
        initialRouteName: 'Tabs',
        screens: { Tabs: { path: '', screens: pathsOf(TABS) }, ...pathsOf(ROUTES) },
    },
};
