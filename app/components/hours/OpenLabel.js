import { openLabelAt } from '@city-plans/rules/hours/label.js';
import { useNow } from '../../hooks/useNow';
import { formatTime } from '../../utils/time';
import Text from '../Text';

const TONE_COLORS = { open: 'success', soon: 'warning', closed: 'danger', unknown: 'secondary' };
const TICK_MS = 10_000;

/** "Open · closes 23:30". It follows the clock by itself, so a cached place stays true. */
export default function OpenLabel({ openState, ...props }) {
    // The tick only prompts a render: after the app has slept, its time would be stale.
    useNow(TICK_MS);
    const { tone, headline, detail } = openLabelAt(openState, Date.now(), formatTime);
    const isKnown = tone !== 'unknown';
    return (
        <Text variant="meta" {...props}>
            <Text variant={isKnown ? 'body' : 'meta'} bold={isKnown} color={TONE_COLORS[tone]}>
                {headline}
            </Text>
            {detail ? ` · ${detail}` : null}
        </Text>
    );
}
