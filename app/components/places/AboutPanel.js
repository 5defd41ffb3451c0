import Accessibility from 'lucide-react-native/icons/accessibility';
import Globe from 'lucide-react-native/icons/globe';
import Leaf from 'lucide-react-native/icons/leaf';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';
import { DIET_LABELS } from '../../constants/diets';
import { WHEELCHAIR_LABELS } from '../../constants/places';
import { callPhone, openLink } from '../../services/links';
import { layout } from '../../styles';
import { siteName } from '../../utils/places';
import { joinFacts } from '../../utils/words';
import Panel from '../Panel';
import SectionHeading from '../SectionHeading';
import Text from '../Text';
import DetailRow from './DetailRow';

const OUTDOOR_SEATING = { true: 'Outdoor seating', false: 'Indoors only' };

/** Only what is known is listed: no row means that nobody has said, never that the answer is no. */
function rowsOf({ address, area, phone, website, diets, wheelchair, outdoorSeating }) {
    return [
        { icon: MapPin, title: address ? 'Address' : 'Area', text: joinFacts(address, area) },
        { icon: Phone, title: 'Phone', text: phone, onPress: () => callPhone(phone) },
        { icon: Globe, title: 'Website', text: website && siteName(website), onPress: () => openLink(website) },
        { icon: Leaf, title: 'Caters for', text: diets.map((diet) => DIET_LABELS[diet]).join(', ') },
        { icon: Accessibility, title: 'Access', text: WHEELCHAIR_LABELS[wheelchair] },
        { icon: Sun, title: 'Seating', text: OUTDOOR_SEATING[outdoorSeating] },
    ].filter((row) => row.text);
}

export default function AboutPanel({ place }) {
    return (
        <View style={layout.stack}>
            <SectionHeading title="About" />
            {place.description ? <Text>{place.description}</Text> : null}
            <Panel>
                {rowsOf(place).map(({ text, ...row }) => (
                    <DetailRow key={row.title} {...row}>
                        <Text selectable={!row.onPress} color={row.onPress && 'link'}>
                            {text}
                        </Text>
                    </DetailRow>
                ))}
            </Panel>
        </View>
    );
}
