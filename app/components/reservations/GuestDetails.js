import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { View } from 'react-native';
import { openLink } from '../../services/links';
import { layout } from '../../styles';
import Chip from '../Chip';
import Note from '../Note';
import CallChip from './CallChip';

// Encoded, or an address holding "?" could fill in the rest of the message.
const mailTo = (email) => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

/** A guest's note and the ways to reach them, for their venue. */
export default function GuestDetails({ reservation: { note, guest } }) {
    return (
        <>
            {note ? <Note icon={MessageSquareText}>{note}</Note> : null}
            {guest.phone || guest.email ? (
                <View style={layout.wrap}>
                    <CallChip phone={guest.phone} />
                    {guest.email ? (
                        <Chip title={guest.email} icon={Mail} onPress={() => openLink(mailTo(guest.email))} />
                    ) : null}
                </View>
            ) : null}
        </>
    );
}
