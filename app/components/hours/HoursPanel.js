import { venueDateAt } from '@city-plans/rules/hours/label.js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../styles';
import Panel from '../Panel';
import DetailRow from '../places/DetailRow';
import OpenLabel from './OpenLabel';
import WeekTable from './WeekTable';

export default function HoursPanel({ place }) {
    const [isExpanded, setExpanded] = useState(true);
    const now = useNow();
    const { schedule, openState } = place;
    const Chevron = isExpanded ? ChevronUp : ChevronDown;
    const toggle = schedule && {
        onPress: () => setExpanded(!isExpanded),
        'aria-expanded': isExpanded,
        right: <Chevron size={18} color={colors.secondary} />,
    };

    return (
        <Panel>
            <DetailRow icon={Clock} title="Hours" {...toggle}>
                <OpenLabel openState={openState} />
            </DetailRow>
            {schedule && isExpanded && <WeekTable schedule={schedule} today={venueDateAt(openState, now)} />}
        </Panel>
    );
}
