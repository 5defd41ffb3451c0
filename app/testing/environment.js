const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const readline = require('node:readline');
const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const WebSocket = require('ws');

const SERVE_DEMO = path.join(__dirname, '../../server/testing/serveDemo.js');

/** Gives each test file a throwaway demo server, and a real network, which the preset would otherwise stub. */
module.exports = class ServedEnvironment extends PhoneEnvironment {
    async setup() {
        await super.setup();
        this.server = spawn(process.execPath, [SERVE_DEMO], { stdio: ['pipe', 'pipe', 'inherit'] });
        this.stopped = once(this.server, 'exit');
        const [url] = await Promise.race([once(readline.createInterface(this.server.stdout), 'line'), this.stopped]);
        if (typeof url !== 'string') throw new Error('The demo server did not start.');

        this.global.process.env.EXPO_PUBLIC_API_URL = url;
        this.global.nodeNetwork = { fetch, AbortController, WebSocket };
    }

    async teardown() {
        this.server?.stdin.end();
        await this.stopped;
        await super.teardown();
    }
};
