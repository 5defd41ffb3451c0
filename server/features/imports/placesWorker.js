import { parentPort, workerData } from 'node:worker_threads';
import { toPlace } from './osmPlaces.js';

const { records, city, now } = workerData;
parentPort.postMessage(records.map((record) => toPlace(record, city, now)));
