import { boolean, object, string } from 'yup';
import { id, optionalText, paging, text } from '../fields.js';

const REPORT_TARGETS = ['review', 'comment', 'user', 'venue'];

export const REPORT_REASONS = {
    spam: 'Spam',
    abuse: 'Abuse or harassment',
    explicit: 'Explicit content',
    untrue: 'False or misleading',
    other: 'Something else',
};

export const REPORT_NOTE_MAX = 500;

export const newReport = object({
    targetType: string().oneOf(REPORT_TARGETS).required(),
    targetId: id().required(),
    reason: string().oneOf(Object.keys(REPORT_REASONS)).required('Choose a reason.').label('Reason'),
    note: optionalText(REPORT_NOTE_MAX).label('Details'),
});

export const reportFilter = object({ ...paging, status: string().oneOf(['open', 'upheld']).default('open') });

export const ownedVenueFilter = object({ ...paging, q: text(0, 80) });

export const verification = object({ verified: boolean().required() });
