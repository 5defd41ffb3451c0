import Rating from '../places/Rating';
import CardTitle from './CardTitle';

export default function PlaceTitle({ place }) {
    return (
        <CardTitle title={place.name}>
            <Rating average={place.ratingAvg} count={place.ratingCount} />
        </CardTitle>
    );
}
