import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { colors } from '../../styles';
import { formatDateTime } from '../../utils/time';
import Button from '../Button';
import ListRow from '../ListRow';
import Sheet from '../Sheet';

/** Chooses the event to scan for. Each has its date, since a weekly night keeps its title. */
export default function EventSwitch({ events, value, onChange }) {
    const [isOpen, setOpen] = useState(false);

    function handleChoose(id) {
        setOpen(false);
        onChange(id);
    }

    return (
        <>
            <Button variant="link" title="Change" label="Change event" onPress={() => setOpen(true)} />
            <Sheet visible={isOpen} title="Scan for" onClose={() => setOpen(false)}>
                <View>
                    {events.map(({ id, title, startsLocal }) => (
                        <ListRow
                            key={id}
                            title={title}
                            subtitle={formatDateTime(startsLocal)}
                            selected={id === value}
                            right={id === value && <Check size={20} color={colors.link} />}
                            onPress={() => handleChoose(id)}
                        />
                    ))}
                </View>
            </Sheet>
        </>
    );
}
