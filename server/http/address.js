const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

/**
 * The address that limits count against. Null for this machine, whose address is the operator's own scripts or a
 * proxy that stands for everybody.
 */
export const remoteAddress = (request) => (LOOPBACK.test(request.ip) ? null : request.ip);
