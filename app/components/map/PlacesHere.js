import { StyleSheet, View } from 'react-native';
import { usePagedQuery } from '../../hooks/useApi';
import { space } from '../../styles';
import Button from '../Button';
import PlaceRow from '../discovery/PlaceRow';
import QueryState from '../QueryState';

/** Lists a cluster that no zoom can split, such as the stalls of one market. */
export default function PlacesHere({ bbox, filters }) {
    const query = { bbox, ...filters };
    const places = usePagedQuery(['venues', query], '/venues', { query });
    return (
        <QueryState query={places} compact>
            {() => (
                <View style={styles.list}>
                    {places.items.map((place) => (
                        <PlaceRow key={place.id} place={place} />
                    ))}
                    {places.hasNextPage && (
                        <Button
                            variant="link"
                            title="Show more"
                            busy={places.isFetching}
                            onPress={places.fetchNextPage}
                        />
                    )}
                </View>
            )}
        </QueryState>
    );
}

const styles = StyleSheet.create({
    list: { marginHorizontal: -space.lg },
});
