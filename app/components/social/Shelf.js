import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../styles';
import QueryState from '../QueryState';
import SectionHeading from '../SectionHeading';
import Text from '../Text';

const ROWS_SHOWN = 3;

/** The first rows of a paged query under a heading, with a way to the rest. */
export default function Shelf({ title, query, empty, renderRow, onSeeAll }) {
    const { items } = query;
    const rows = items.slice(0, ROWS_SHOWN).map((item) => <Fragment key={item.id}>{renderRow(item)}</Fragment>);
    return (
        <View role="region" aria-label={title}>
            <SectionHeading
                title={title}
                action={items.length > ROWS_SHOWN && 'See all'}
                onAction={onSeeAll}
                style={styles.heading}
            />
            <QueryState query={query} compact>
                {() => (rows.length > 0 ? rows : <Text color="secondary">{empty}</Text>)}
            </QueryState>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { minHeight: sizes.touch },
});
