import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import Button from '../Button';

export default function ReserveButton({ place }) {
    const navigation = useNavigation();
    const { gate } = useSession();
    return <Button title="Reserve" onPress={() => gate(() => navigation.navigate('Reserve', { venueId: place.id }))} />;
}
