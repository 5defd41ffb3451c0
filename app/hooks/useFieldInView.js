import { useRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { space } from '../styles';

// Enough for the field's border and the error below it.
const MARGIN = 2 * space.xl;

/**
 * Props for a ScrollView: when the keyboard makes it shorter, it scrolls to the field being typed in.
 * `covered` is how much of its foot lies beneath something else, and `ref` is for a caller that scrolls it too.
 */
export function useFieldInView({ ref: givenRef, covered = 0 }) {
    const ownRef = useRef(null);
    const ref = givenRef ?? ownRef;
    const innerViewRef = useRef(null);
    const offset = useRef(0);
    if (Platform.OS === 'web') return { style: { scrollPaddingBottom: covered + MARGIN } };

    function onLayout({ nativeEvent: { layout } }) {
        // A field of some other view fails to be measured against this one, and is left alone.
        TextInput.State.currentlyFocusedInput()?.measureLayout(innerViewRef.current, (_left, top, _width, height) => {
            const y = Math.min(top, top + height + MARGIN + covered - layout.height);
            if (y > offset.current) ref.current?.scrollTo({ y });
        });
    }

    function onScroll({ nativeEvent }) {
        offset.current = nativeEvent.contentOffset.y;
    }

    return { ref, innerViewRef, onLayout, onScroll };
}
