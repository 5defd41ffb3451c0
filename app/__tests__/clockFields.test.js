import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateField from '../components/DateField';
import TimeField from '../components/TimeField';
import { press } from '../testing/phone';

const isIos = Platform.OS === 'ios';

async function openPicker(field) {
    render(field);
    await press('When');
    return isIos ? screen.getByTestId('date-picker').props : DateTimePickerAndroid.open.mock.lastCall[0];
}

test.each([
    [DateField, undefined, '2027-03-27', '2027-03-27T12:00', '2027-03-28T00:00', '2027-03-28'],
    [TimeField, 'UTC', '21:00', '2000-01-01T21:00Z', '2000-01-01T02:30Z', '02:30'],
])("%p opens the platform's picker and gives back plain text", async (Field, zone, value, shown, picked, expected) => {
    const onChange = jest.fn();
    const picker = await openPicker(<Field label="When" value={value} onChange={onChange} />);

    expect([picker.timeZoneName, picker.value]).toEqual([zone, new Date(shown)]);
    act(() => picker.onValueChange({}, new Date(picked)));
    if (isIos) await press('Done');
    expect(onChange.mock.calls).toEqual([[expected]]);
});

test('a date before the first allowed one opens on that one', async () => {
    const picker = await openPicker(<DateField label="When" value="2027-03-01" min="2027-03-27" />);
    expect(picker.value).toEqual(picker.minimumDate);
});
