import { CATEGORY_DETAILS } from '../../constants/categories';
import Cluster from './Cluster';
import Pin from './Pin';
import YouAreHere from './YouAreHere';

/** The server's pins and clusters, and the viewer's position, as MapCanvas draws them. */
export function toMarkers({ items, position, chosenId, savedIds, onPin, onCluster }) {
    function toPin(pin) {
        const look = { isChosen: pin.id === chosenId, isSaved: savedIds.includes(pin.id) };
        return {
            key: `${pin.id} ${look.isChosen} ${look.isSaved}`,
            label: `${pin.name}, ${CATEGORY_DETAILS[pin.category].label}${look.isSaved ? ', saved' : ''}`,
            anchorY: 1,
            isRaised: look.isChosen,
            onPress: () => onPin(pin),
            view: <Pin category={pin.category} {...look} />,
        };
    }

    const toCluster = (cluster) => ({
        key: `${cluster.bbox} ${cluster.count} ${cluster.lat}`,
        label: `${cluster.count} places`,
        onPress: () => onCluster(cluster),
        view: <Cluster count={cluster.count} />,
    });

    const you = position ? [{ ...position, key: 'you', label: 'You are here', view: <YouAreHere /> }] : [];
    return [...you, ...items.map((item) => ({ lat: item.lat, lng: item.lng, ...(item.id ? toPin : toCluster)(item) }))];
}
