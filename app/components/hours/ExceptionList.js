import { describeOpenings, exceptionsFrom, nameDates } from '@city-plans/rules/hours/weekView.js';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBanner } from '../../context/BannerContext';
import { useConfirm } from '../../context/DialogContext';
import { useHoursChanges } from '../../hooks/useHours';
import { space } from '../../styles';
import { formatTime } from '../../utils/time';
import { joinFacts } from '../../utils/words';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import SectionHeading from '../SectionHeading';
import Text from '../Text';
import ExceptionSheet from './ExceptionSheet';

const ICONS = { special: CalendarClock, closure: CalendarOff };

/** A venue's coming special days and closures. Each is saved as soon as it is added or removed. */
export default function ExceptionList({ venue }) {
    const [edited, setEdited] = useState(null);
    const { removeException } = useHoursChanges(venue.id);
    const confirm = useConfirm();
    const { showError } = useBanner();
    const exceptions = exceptionsFrom(venue.schedule, venue.today);

    async function handleRemove(exception, dates) {
        const question = { title: `Back to the usual hours for ${dates}?`, confirmLabel: 'Use usual hours' };
        if (await confirm(question)) removeException(exception).catch(showError);
    }

    return (
        <View>
            <SectionHeading title="Special days and closures" />
            {exceptions.length === 0 && <Text variant="meta">Holidays, private events and time off go here.</Text>}
            {exceptions.map((exception) => {
                const dates = nameDates(exception.from, exception.to);
                const remove = () => handleRemove(exception, dates);
                return (
                    <ListRow
                        key={exception.kind + exception.from}
                        icon={ICONS[exception.kind]}
                        title={dates}
                        subtitle={joinFacts(
                            describeOpenings(exception.openings, formatTime).join(', '),
                            exception.note,
                        )}
                        onPress={() => setEdited(exception)}
                        right={
                            <IconButton
                                icon={Trash}
                                label={`Remove ${dates}`}
                                variant="plain"
                                color="secondary"
                                onPress={remove}
                            />
                        }
                    />
                );
            })}
            <ChipRow wrap style={styles.add}>
                <Chip title="Add a special day" icon={ICONS.special} onPress={() => setEdited({ kind: 'special' })} />
                <Chip title="Close temporarily" icon={ICONS.closure} onPress={() => setEdited({ kind: 'closure' })} />
            </ChipRow>
            {edited && <ExceptionSheet venue={venue} exception={edited} onClose={() => setEdited(null)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    add: { marginTop: space.sm },
});
