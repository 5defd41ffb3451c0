import { useEffect, useMemo, useRef, useState } from 'react';
import { motion } from '../styles';

const REST_MS = 120;

/** The plain map's camera. `change(step)` moves it at once and `glideTo` smoothly; `onSettle` follows either. */
export function useCamera(initialCamera, onSettle) {
    const [camera, setCamera] = useState(initialCamera);
    const live = useRef({ camera, onSettle, glide: 0 }).current;

    useEffect(() => {
        live.onSettle = onSettle;
    });

    const controls = useMemo(() => {
        function show(next) {
            live.camera = next;
            setCamera(next);
            clearTimeout(live.rest);
            live.rest = setTimeout(() => live.onSettle(next), REST_MS);
        }
        return {
            change(step) {
                live.glide++;
                show(step(live.camera));
            },
            glideTo(target) {
                const [from, startedAt, glide] = [live.camera, Date.now(), ++live.glide];
                (function frame() {
                    if (glide !== live.glide) return;
                    const left = (1 - Math.min(1, (Date.now() - startedAt) / motion.detailMs)) ** 3;
                    const between = (key) => target[key] + (from[key] - target[key]) * left;
                    show({ lat: between('lat'), lng: between('lng'), span: between('span') });
                    if (left > 0) requestAnimationFrame(frame);
                })();
            },
        };
    }, [live]);

    useEffect(
        () => () => {
            live.glide++;
            clearTimeout(live.rest);
        },
        [live],
    );

    return { camera, ...controls };
}
