import { formatMoney } from '@city-plans/rules/money.js';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { openLink } from '../../services/links';
import { layout } from '../../styles';
import { countOf } from '../../utils/words';
import ActionBar from '../ActionBar';
import Button from '../Button';
import Note from '../Note';
import Spinner from '../Spinner';
import Text from '../Text';

/** Pay, with why it last failed. While a payment's outcome is unknown there is no Pay to press. */
export default function PayBar({ checkout, qty, totalMinor, currency, obstacle, onPay }) {
    const { phase, hold, problem } = checkout;
    if (phase === 'waiting') return <Waiting url={hold?.payment?.url} />;
    const title = totalMinor > 0 ? `Pay ${formatMoney(totalMinor, currency)}` : `Get ${countOf(qty, 'free ticket')}`;
    return (
        <ActionBar>
            {problem ? <Note tone="error">{problem}</Note> : null}
            <Button
                title={obstacle ?? title}
                disabled={Boolean(obstacle)}
                busy={phase !== 'choosing'}
                onPress={onPay}
            />
        </ActionBar>
    );
}

function Waiting({ url }) {
    const isOnline = useOnline();
    const news = url ? 'Finish paying on the payment page. Your ticket will appear here.' : 'Checking your payment…';
    return (
        <ActionBar>
            <View role="status" style={layout.row}>
                <Spinner inline />
                <Text style={layout.fill}>
                    {isOnline ? news : "You're offline. We'll check your payment as soon as you are connected."}
                </Text>
            </View>
            {url ? <Button title="Open payment page" icon={ExternalLink} onPress={() => openLink(url)} /> : null}
        </ActionBar>
    );
}
