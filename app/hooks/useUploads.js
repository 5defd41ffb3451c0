import { useEffect, useRef, useState } from 'react';
import { messageOf } from '../services/ApiError';
import { logger } from '../services/logger';
import { pickMedia } from '../services/mediaPicker';
import { uploadMedia } from '../services/uploads';

const isFilesFault = ({ status }) => [413, 415, 422].includes(status);

/**
 * Picks files and sends them one at a time, in the order picked. `uploads` holds those not yet stored, each as
 * `{key, asset, progress, error, canRetry}`. `denied` names the source whose permission was refused.
 */
export function useUploads({ venueId, videos, onUploaded }) {
    const [uploads, setUploads] = useState([]);
    const [denied, setDenied] = useState(null);
    const [problem, setProblem] = useState(null);
    const queue = useRef({ tail: Promise.resolve(), count: 0, aborters: new Map() }).current;
    const latestOnUploaded = useRef(onUploaded);

    useEffect(() => {
        latestOnUploaded.current = onUploaded;
    });
    useEffect(() => () => queue.aborters.forEach((aborter) => aborter.abort()), [queue]);

    const update = (key, changes) =>
        setUploads((all) => all.map((each) => (each.key === key ? { ...each, ...changes } : each)));

    function remove({ key }) {
        queue.aborters.get(key)?.abort();
        queue.aborters.delete(key);
        setUploads((all) => all.filter((each) => each.key !== key));
    }

    function send({ key, asset }) {
        const aborter = new AbortController();
        const { signal } = aborter;
        queue.aborters.set(key, aborter);
        update(key, { progress: 0, error: null });
        queue.tail = queue.tail.then(async () => {
            if (signal.aborted) return;
            try {
                const media = await uploadMedia(asset, {
                    venueId,
                    signal,
                    onProgress: (progress) => update(key, { progress }),
                });
                latestOnUploaded.current(media);
                remove({ key });
            } catch (error) {
                update(key, { error: messageOf(error) ?? 'Sign in to add this.', canRetry: !isFilesFault(error) });
            }
        });
    }

    async function pick(source, limit) {
        try {
            const { assets, denied: isDenied } = await pickMedia(source, { limit, videos });
            const added = assets.slice(0, limit).map((asset) => ({ key: ++queue.count, asset }));
            setDenied(isDenied ? source : null);
            setProblem(assets.length > limit ? `There is room for only ${limit} of those ${assets.length}.` : null);
            setUploads((all) => [...all, ...added]);
            added.forEach(send);
        } catch (error) {
            logger.warn('Could not pick a file', error);
            setProblem(`That can't be opened. Choose a photo${videos ? ' or a video' : ''}.`);
        }
    }

    const sending = uploads.filter((upload) => !upload.error).length;
    return { uploads, sending, denied, problem, pick, retry: send, remove };
}
