/** What other features add to a place's page. Each is `{shape, read(ctx, venue, viewer)}` over the same fields. */
export const PARTS = [];
