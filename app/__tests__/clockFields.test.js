import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateField from '../components/DateField';
import TimeField from '../components/TimeField';
import { press } from '../testing/phone';

test.each([
    [DateField, '2027-03-27', '2027-03-27T12:00:00Z', '2027-03-28T12:00:00Z', '2027-03-28'],
    [TimeField, '21:00', '2000-01-01T21:00:00Z', '2000-01-01T02:30:00Z', '02:30'],
])("%p opens the platform's picker in UTC and gives back plain text", async (Field, value, shown, picked, expected) => {
    const onChange = jest.fn();
    render(<Field label="When" value={value} onChange={onChange} />);
    await press('When');

    const isIos = Platform.OS === 'ios';
    const picker = isIos ? screen.getByTestId('date-picker').props : DateTimePickerAndroid.open.mock.lastCall[0];
    expect(picker).toMatchObject({ timeZoneName: 'UTC', value: new Date(shown) });
    act(() => picker.onValueChange({}, new Date(picked)));
    if (isIos) await press('Done');
    expect(onChange.mock.calls).toEqual([[expected]]);
});
