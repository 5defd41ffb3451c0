/** Each is earned once, when the person's count named by `counts` reaches `goal`. */
export const ACHIEVEMENTS = [
    { code: 'first_review', title: 'First review', task: 'Write a review', counts: 'reviews', goal: 1 },
    { code: 'five_new_places', title: 'Five new places', task: 'Go to or book 5 places', counts: 'places', goal: 5 },
    { code: 'ten_plans', title: 'Ten plans', task: 'Say you are going 10 times', counts: 'plans', goal: 10 },
    { code: 'night_owl', title: 'Night owl', task: 'Plan 3 nights out', counts: 'nights', goal: 3 },
];
