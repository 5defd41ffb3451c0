import { sql } from 'kysely';
import { PLAN_EACH_TIME } from '../../db/pool.js';
import { rowsOf } from '../../db/sql.js';
import { VERSION } from './cardTexts.js';
import { allOf } from './filters.js';

const LONGEST_WALK = 2000;

function whyMatched(matchers) {
    const reasons = matchers.map(
        ({ kind, text }) => sql`json_build_object('kind', ${sql.lit(kind)}, 'text', ${text ?? sql`null`})`,
    );
    if (reasons.length <= 1) return reasons[0] ?? sql`null`;
    const cases = matchers.map(({ where }, index) => sql`when ${where} then ${reasons[index]}`);
    return sql`case ${sql.join(cases, sql` `)} end`;
}

/**
 * PostgreSQL 15 cannot break ties within a walk of a distance index, so the walk takes all ties along and the outer
 * query settles them.
 */
function selectFrom(db, { matchers, keys, hasText, scope }, { source, where, order }, page) {
    const { filters, columns, after, size, isPlain } = page;
    const isAfter =
        after && sql`(${sql.join(keys)}, venues.id) > (${after[0]}::float8, ${after[1]}::float8, ${after[2]}::uuid)`;
    const statement = sql`${sql.raw(isPlain && !hasText ? '' : PLAN_EACH_TIME)}
        select ${sql.raw(['id', 'version', ...columns].join())}, ${whyMatched(matchers)} as match, first_key, second_key
        from (
            select venues.*, ${VERSION} as version, ${keys[0]} as first_key, ${keys[1]} as second_key
            from ${source ?? sql`venues`}
            where ${allOf([filters, scope, where, isAfter])}
            order by ${order}
            fetch first ${sql.lit(size)} rows with ties
        ) venues
        order by first_key, second_key, id
        limit ${sql.lit(size)}`;
    return rowsOf(db, statement);
}

/**
 * The next `size` venues of a stage, from the position `after`. A text that many venues match is first looked for on
 * a short walk in the list's order. If filters or chance leave too few there, all its matches are fetched and sorted.
 */
export async function selectStage(db, stage, page) {
    const { where, indexed, lead, keys, scope } = stage;
    if (!indexed) return selectFrom(db, stage, { order: lead(keys[0]) }, page);
    if (where) {
        const source = sql`(
            select *, xmin, ctid, ${keys[0]} as step from venues where ${allOf([page.route(), scope])}
            order by ${lead(sql`step`)} fetch first ${sql.lit(LONGEST_WALK)} rows with ties
        ) venues`;
        const rows = await selectFrom(db, stage, { source, where, order: lead(sql`step`) }, page);
        if (rows.length === page.size) return rows;
    }
    // Adding zero hides the order from the planner, which would walk the whole city by it.
    return selectFrom(db, stage, { where: indexed, order: sql`${keys[0]} + 0` }, page);
}

/**
 * Up to `most` `{number, id}` for the matchers from `first` on, in their order; later ones do not run once it has
 * enough. Each is materialized so that it is planned without regard to the limit.
 */
export function selectHits(db, matchers, first, most) {
    const wanted = matchers.map(({ hits }, number) => ({ hits, number, name: sql.raw(`hits_${number}`) })).slice(first);
    const tables = wanted.map(({ name, hits }) => sql`${name} as materialized (${hits})`);
    const rows = wanted.map(({ name, number }) => sql`select ${sql.lit(number)} as number, id from ${name}`);
    const query = sql`${sql.raw(first > 0 ? PLAN_EACH_TIME : '')}
        with ${sql.join(tables)} ${sql.join(rows, sql` union all `)} limit ${sql.lit(most)}`;
    return rowsOf(db, query);
}

/** The areas that a city's live venues name. It hops through the index, one look-up for each area. */
export async function selectAreasInUse(db, cityId) {
    const first = (condition) => sql`(
        select min(area) from venues where status = 'live' and city = ${cityId} and ${condition})`;
    const { rows } = await sql`
        with recursive areas (name) as (
            select ${first(sql`true`)}
            union all
            select ${first(sql`area > areas.name`)} from areas where name is not null
        )
        select name from areas where name is not null limit 500`.execute(db);
    return rows.map(({ name }) => name);
}
