import { CATEGORY_DETAILS } from '../../constants/categories';
import { formatDateTime } from '../../utils/time';
import { joinFacts } from '../../utils/words';
import SaveButton from './SaveButton';
import TargetRow from './TargetRow';

function describe({ kind, category, area, startsLocal, venueName }) {
    if (kind === 'place') return joinFacts(CATEGORY_DETAILS[category].label, area);
    return joinFacts(kind === 'offer' ? 'Offer' : startsLocal && formatDateTime(startsLocal), venueName);
}

export default function SavedRow({ target }) {
    const { targetType, targetId, title } = target;
    const heart = <SaveButton targetType={targetType} targetId={targetId} variant="plain" label={`Save ${title}`} />;
    return <TargetRow target={target} subtitle={describe(target)} right={heart} />;
}
