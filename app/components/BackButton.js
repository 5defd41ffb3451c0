import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import IconButton from './IconButton';

export default function BackButton(props) {
    const navigation = useNavigation();
    return <IconButton icon={ArrowLeft} label="Back" onPress={() => navigation.goBack()} {...props} />;
}
