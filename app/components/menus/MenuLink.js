import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import { openLink } from '../../services/links';
import ListRow from '../ListRow';

/** A venue's `menuUrl`. A link names its site, since it leaves the app. */
export default function MenuLink({ url, ...props }) {
    const site = /^https:\/\/(?:www\.)?([^/?#]+)/i.exec(url)?.[1];
    return (
        <ListRow
            role="link"
            icon={site ? ExternalLink : FileText}
            title="Open the venue's own menu"
            subtitle={site ?? (url.endsWith('.pdf') ? 'PDF' : 'Photo')}
            divider={false}
            onPress={() => openLink(url)}
            {...props}
        />
    );
}
