const DELETED = "It is deleted for everyone, and can't be brought back.";

/** The words for each kind of thing that can be reported. */
export const TARGET_WORDS = {
    review: { noun: 'review', uphold: 'Delete review', effect: DELETED },
    comment: { noun: 'comment', uphold: 'Delete comment', effect: DELETED },
    user: {
        noun: 'person',
        uphold: 'Suspend person',
        effect: "They are signed out, and can't sign in until you reinstate them.",
        undo: 'Reinstate person',
    },
    venue: {
        noun: 'place',
        uphold: 'Hide place',
        effect: 'Nobody can find or book it until you list it again.',
        undo: 'List place again',
    },
};
