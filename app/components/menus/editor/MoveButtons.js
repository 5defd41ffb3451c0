import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';
import { layout } from '../../../styles';
import { idsAfterMove } from '../../../utils/menus';
import IconButton from '../../IconButton';

/** Moves `rows[index]` one place, or all the way when held. `onMove` gets the ids in their new order. */
export default function MoveButtons({ rows, index, name, busy, onMove }) {
    const last = rows.length - 1;
    const moveTo = (to) => () => busy || onMove(idsAfterMove(rows, index, to));
    return (
        <View style={layout.row}>
            <IconButton
                icon={ArrowUp}
                label={`Move ${name} up`}
                disabled={index === 0}
                onPress={moveTo(index - 1)}
                onLongPress={moveTo(0)}
            />
            <IconButton
                icon={ArrowDown}
                label={`Move ${name} down`}
                disabled={index === last}
                onPress={moveTo(index + 1)}
                onLongPress={moveTo(last)}
            />
        </View>
    );
}
