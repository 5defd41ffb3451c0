import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, KeyboardAvoidingView, Platform, ScrollView, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigationRef } from '../services/navigation';
import { fill, openApp, press } from '../testing/phone';
import { signIn, signUp } from '../testing/server';

const isIos = Platform.OS === 'ios';
const onAndroid = isIos ? test.skip : test;
const onIos = isIos ? test : test.skip;

const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const KEYBOARD_TOP = 508;

beforeEach(() => useSafeAreaInsets.mockReturnValue(INSETS));
afterEach(async () => {
    await emit('keyboardDidHide', {});
});

const emit = (...event) => act(async () => DeviceEventEmitter.emit(...event));
const pressBack = () => emit('hardwareBackPress');
const routeName = () => navigationRef.getCurrentRoute().name;

async function showKeyboard() {
    const event = { endCoordinates: { screenY: KEYBOARD_TOP, height: WINDOW.height - KEYBOARD_TOP } };
    if (isIos) await emit('keyboardWillShow', event);
    await emit('keyboardDidShow', event);
}

async function openProfileForm() {
    await openApp({ as: await signUp(), route: 'EditProfile' });
    await fill({ Bio: 'Out most nights' });
}

async function openCommentSheet() {
    const [{ id }] = (await (await signIn('owner')).get('/me')).venues;
    await openApp({ as: await signUp(), route: 'Place', params: { id } });
    await press('Community', 'tab');
    await press('Write a comment');
    await screen.findByLabelText('Your comment');
}

onAndroid('the back button closes a sheet first and its screen next', async () => {
    await openCommentSheet();
    await pressBack();
    await waitFor(() => expect(screen.queryByLabelText('Your comment')).toBeNull());
    expect(routeName()).toBe('Place');
    await pressBack();
    expect(routeName()).toBe('Feed');
});

onAndroid('the back button asks before it closes a sheet with typed text, and closes that question', async () => {
    await openCommentSheet();
    await fill({ 'Your comment': 'Half a thought' });
    await pressBack();
    await screen.findByText('Discard your changes?');
    await pressBack();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    screen.getByDisplayValue('Half a thought');
});

onAndroid('the back button asks before it leaves a form with typed text', async () => {
    await openProfileForm();
    await pressBack();
    await press('Keep editing');
    expect(routeName()).toBe('EditProfile');
    await pressBack();
    await press('Discard');
    await waitFor(() => expect(routeName()).toBe('Feed'));
});

onIos('a screen cannot be swiped away from beneath its sheet', async () => {
    await openCommentSheet();
    await waitFor(() => expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(false));
    await press('Close');
    await waitFor(() => expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(true));
});

test("a form's button clears the home bar, and then the keyboard, with the field being typed in scrolled to", async () => {
    await openProfileForm();
    const frame = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
    const [view] = frame.findAllByType('View');
    const [header, , footer] = view.children.map((child) => child.findAllByType('View')[0]);
    expect(header).toHaveStyle({ paddingTop: INSETS.top });
    expect(footer).toHaveStyle({ paddingBottom: INSETS.bottom });

    await act(() => view.props.onLayout({ persist() {}, nativeEvent: { layout: WINDOW } }));
    await showKeyboard();
    // Of the room for the home bar, 12 stays above the keyboard.
    expect(view).toHaveStyle({ paddingBottom: WINDOW.height - KEYBOARD_TOP - INSETS.bottom + 12 });

    const field = { measureLayout: (_content, measured) => measured(16, 500, 358, 100) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field);
    const scroller = frame.findByType(ScrollView);
    fireEvent(scroller, 'layout', { nativeEvent: { layout: { ...WINDOW, height: 300 } } });
    expect(scroller.instance.scrollTo).toHaveBeenCalledWith({ y: 340 });
});

test('a sheet puts away the keyboard of the screen beneath, which would cover it', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await openApp({ tab: 'Explore' });
    await showKeyboard();
    await press('Sort and filter');
    await screen.findByRole('button', { name: 'Show places' });
    expect(dismiss).toHaveBeenCalled();
});
