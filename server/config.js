import path from 'node:path';
import { number, object, string } from 'yup';
import { SetupError } from './errors.js';

const count = (min, max) => {
    const message = `\${path} must be a whole number from ${min} to ${max}.`;
    return number().typeError(message).integer(message).min(min, message).max(max, message);
};
const oneOf = (values) => string().oneOf(values, `\${path} must be one of: ${values.join(', ')}.`);

const settings = object({
    PORT: count(0, 65535).default(3000),
    HOST: string().default('127.0.0.1'),
    DATA_DIR: string().default('city-plans-data'),
    DATABASE_URL: string().matches(/^postgres(ql)?:\/\//, '${path} must start with postgres://.'),
    DATABASE_CONNECTIONS: count(2, 200).default(10),
    TRUST_PROXY: oneOf(['0', '1']).default('0'),
    REQUESTS_PER_MINUTE: count(60, 10_000_000).default(3000),
    ADAPTERS: string(),
    LOG_LEVEL: oneOf(['silent', 'error', 'warn', 'info']).default('warn'),
});

/** Validates the settings in `env`. `mode` is `demo`, `serve`, or absent for commands that only touch the data. */
export function readConfig(env, mode) {
    const given = Object.fromEntries(Object.keys(settings.fields).map((name) => [name, env[name] || undefined]));
    let values;
    try {
        values = settings.validateSync(given);
    } catch (error) {
        throw new SetupError(error.message);
    }
    return {
        mode,
        port: values.PORT,
        host: values.HOST,
        dataDir: path.resolve(values.DATA_DIR),
        databaseUrl: values.DATABASE_URL,
        databaseConnections: values.DATABASE_CONNECTIONS,
        trustProxy: values.TRUST_PROXY === '1',
        requestsPerMinute: values.REQUESTS_PER_MINUTE,
        adaptersModule: values.ADAPTERS && path.resolve(values.ADAPTERS),
        logLevel: values.LOG_LEVEL,
    };
}
