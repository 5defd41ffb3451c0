import { sql } from 'kysely';

export const isListedPost = (now) =>
    sql`posts.status = 'published' and (posts.ends_at is null or posts.ends_at > ${now})`;
