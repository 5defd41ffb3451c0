import { useRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { space } from '../styles';

// Enough for the field's border and the error below it.
const MARGIN = 2 * space.xl;

/**
 * Props for a ScrollView that the keyboard makes shorter: it scrolls to the field being typed in.
 * Android and browsers do so by themselves.
 */
export function useFieldInView(givenRef) {
    const ownRef = useRef(null);
    const ref = givenRef ?? ownRef;
    const offset = useRef(0);
    if (Platform.OS !== 'ios') return null;

    function onLayout({ nativeEvent: { layout } }) {
        const field = TextInput.State.currentlyFocusedInput();
        field?.measureLayout(ref.current.getInnerViewRef(), (_left, top, _width, height) => {
            const y = Math.min(top, top + height + MARGIN - layout.height);
            if (y > offset.current) ref.current?.scrollTo({ y });
        });
    }

    const onScroll = ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y);
    return { ref, onLayout, onScroll };
}
