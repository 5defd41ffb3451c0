import Phone from 'lucide-react-native/icons/phone';
import { callPhone } from '../../services/links';
import Chip from '../Chip';

export default function CallChip({ phone, title = `Call ${phone}` }) {
    if (!phone) return null;
    return <Chip title={title} icon={Phone} onPress={() => callPhone(phone)} />;
}
