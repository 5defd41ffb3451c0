/** "1 review", "2 reviews". */
export const countOf = (count, singular, plural = `${singular}s`) => `${count} ${count === 1 ? singular : plural}`;

/** Joins the parts that are present with a middle dot. */
export const joinFacts = (...parts) => parts.filter(Boolean).join(' · ');
