import LocateOff from 'lucide-react-native/icons/locate-off';
import Note from '../Note';
import PermissionPrompt from '../PermissionPrompt';

/** Says why there is no position, for a `status` from `findPosition`. */
export default function LocationHelp({ status }) {
    if (status === 'unavailable')
        return <Note tone="warning">We can't find your position. Check that location is on, then try again.</Note>;
    if (status !== 'denied') return null;
    return (
        <PermissionPrompt
            compact
            icon={LocateOff}
            title="Location is off for City Plans"
            message="It is needed to show where you are."
        />
    );
}
