import RelationButton from './RelationButton';

const STATES = {
    none: ({ isPrivate }) => ({
        title: isPrivate ? 'Request to follow' : 'Follow',
        change: 'follow',
        variant: 'primary',
    }),
    pending: () => ({
        title: 'Requested',
        change: 'unfollow',
        question: { title: 'Withdraw your request?', confirmLabel: 'Withdraw' },
    }),
    active: ({ displayName }) => ({
        title: 'Following',
        change: 'unfollow',
        question: { title: `Stop following ${displayName}?`, confirmLabel: 'Unfollow' },
    }),
};

export default function FollowButton({ person, ...props }) {
    return <RelationButton person={person} {...STATES[person.followStatus ?? 'none'](person)} {...props} />;
}
