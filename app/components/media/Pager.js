import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

/** Swipes through `items`, drawing only the page in view and its neighbours. Its ref has `turnTo(index)`. */
export default function Pager({ ref, items, index, onIndexChange, renderPage, ...props }) {
    const scroller = useRef(null);
    const [size, setSize] = useState(null);
    const shown = useRef(index);
    const turnTo = (page, animated = true) => scroller.current?.scrollTo({ x: page * size.width, animated });

    useImperativeHandle(ref, () => ({ turnTo }));
    useEffect(() => {
        shown.current = index;
    }, [index]);

    function handleScroll({ nativeEvent }) {
        const page = Math.round(nativeEvent.contentOffset.x / size.width);
        if (page !== index && items[page]) onIndexChange(page);
    }

    // A screen that is covered by another is laid out with no width on the web.
    const handleLayout = ({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height });

    return (
        <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
            {size && (
                <ScrollView
                    ref={scroller}
                    horizontal
                    pagingEnabled
                    showsHorizontalScrollIndicator={false}
                    scrollEventThrottle={32}
                    onScroll={handleScroll}
                    onContentSizeChange={() => turnTo(shown.current, false)}
                    {...props}
                >
                    {items.map((item, page) => (
                        <View key={item.id} style={size}>
                            {Math.abs(page - index) <= 1 && renderPage(item, page)}
                        </View>
                    ))}
                </ScrollView>
            )}
        </View>
    );
}
