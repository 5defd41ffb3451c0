import { formatDay, formatTime } from '../../utils/time';
import { joinFacts } from '../../utils/words';
import TargetRow from './TargetRow';

/** `named` says whose plan it is, in a list of several people's. */
export default function PlanRow({ plan, named = false }) {
    const { kind, date, startsLocal, area, venueName, person } = plan;
    const when = kind === 'event' && startsLocal ? `${formatDay(date)}, ${formatTime(startsLocal)}` : formatDay(date);
    const where = kind === 'place' ? area : venueName;
    return <TargetRow target={plan} subtitle={named ? joinFacts(person.displayName, when) : joinFacts(when, where)} />;
}
