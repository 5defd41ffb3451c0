import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import ActionBar from '../components/ActionBar';
import Button from '../components/Button';
import DateField from '../components/DateField';
import IconButton from '../components/IconButton';
import QueryState from '../components/QueryState';
import DayList from '../components/reservations/DayList';
import GuestSheet from '../components/reservations/GuestSheet';
import OutOfDateNote from '../components/reservations/OutOfDateNote';
import VenueBookingForm from '../components/reservations/VenueBookingForm';
import Screen from '../components/Screen';
import Sheet from '../components/Sheet';
import { useDayBook, useIsOutOfDate } from '../hooks/useVenueBookings';
import { layout } from '../styles';
import { addDays, formatDay } from '../utils/time';
import { joinFacts } from '../utils/words';

export default function DayBookScreen({ navigation, route }) {
    const { venueId } = route.params;
    const query = useDayBook(venueId, route.params.date);
    const isOutOfDate = useIsOutOfDate(query);
    const [openId, setOpenId] = useState(null);
    const [isAdding, setAdding] = useState(false);
    const book = query.data;
    const date = route.params.date ?? book?.date;
    const opened = book?.items.find(({ id }) => id === openId);
    const showDay = (day) => navigation.setParams({ date: day });

    function handleAdded({ evening }) {
        setAdding(false);
        showDay(evening);
    }

    return (
        <Screen
            title="Day book"
            subtitle={book ? joinFacts(book.venue.name, formatDay(date, book.today)) : ' '}
            right={
                book &&
                date !== book.today && <Button title="Today" variant="link" onPress={() => showDay(book.today)} />
            }
            footer={
                book && (
                    <ActionBar>
                        <Button title="Add a booking" icon={Plus} onPress={() => setAdding(true)} />
                    </ActionBar>
                )
            }
        >
            {date && (
                <View style={layout.row}>
                    <IconButton icon={ChevronLeft} label="Previous day" onPress={() => showDay(addDays(date, -1))} />
                    <DateField label="Day" hideLabel value={date} onChange={showDay} style={layout.fill} />
                    <IconButton icon={ChevronRight} label="Next day" onPress={() => showDay(addDays(date, 1))} />
                </View>
            )}
            {isOutOfDate && <OutOfDateNote />}
            <QueryState query={query}>{() => <DayList book={book} onOpen={setOpenId} />}</QueryState>
            {opened && <GuestSheet reservation={opened} book={book} onClose={() => setOpenId(null)} />}
            {isAdding && book && (
                <Sheet title="Phone or walk-in" onClose={() => setAdding(false)}>
                    <VenueBookingForm book={book} loadedAt={query.dataUpdatedAt} onAdded={handleAdded} />
                </Sheet>
            )}
        </Screen>
    );
}
