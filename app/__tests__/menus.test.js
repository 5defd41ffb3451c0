import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, press, setOnline } from '../testing/phone';
import { guest, signIn, signUp } from '../testing/server';

const findCasaAlmez = async () => (await guest.get('/venues?city=madrid&q=casa%20almez')).items[0].id;

test('hiding an allergen also hides, and counts, the items with no allergen information', async () => {
    await openApp({ route: 'Menu', params: { venueId: await findCasaAlmez() } });
    await screen.findByText('Croquetas de jamón');

    await press('Allergens');
    await press('Milk');
    await press('Done');

    await screen.findByText(/Hiding items with milk, and 1 item with no allergen information/);
    expect(screen.queryByText('Croquetas de jamón')).toBeNull();
    expect(screen.getByText('Pimientos de Padrón')).toBeTruthy();
});

test('an item that could not be saved offline keeps what was typed, and saves afterwards', async () => {
    const owner = await signIn('owner');
    const venueId = await findCasaAlmez();
    const menus = async () => (await owner.get(`/venues/${venueId}/menus`)).items;
    const [, drinks] = await menus();
    await openApp({ as: owner, route: 'EditMenu', params: { venueId, menuId: drinks.id } });

    await press('Add item');
    await fill({ Name: 'Horchata', 'Price (EUR)': '3,5' });
    await setOnline(false);
    await press('Save item');
    await screen.findAllByText(/You're offline/);

    await setOnline(true);
    await press('Save item');
    await waitFor(async () =>
        expect((await menus())[1].sections.at(-1).items.at(-1)).toMatchObject({
            name: 'Horchata',
            prices: [{ label: null, priceMinor: 350 }],
            allergens: null,
        }),
    );
});

test('a member posts a comment and deletes it', async () => {
    await openApp({ as: await signUp('Ana'), route: 'Place', params: { id: await findCasaAlmez() } });
    await press('Community', 'tab');
    await press('Write a comment');
    await fill({ 'Your comment': 'Is the terrace open?' });
    await press('Post comment');

    await press('Delete your comment');
    await press('Delete');
    await waitFor(() => expect(screen.queryByText('Is the terrace open?')).toBeNull());
});
