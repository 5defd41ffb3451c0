import { useRef } from 'react';
import { http, newIdempotencyKey } from '../services/http';

/** As `http.post`. A request keeps its Idempotency-Key until it is answered, so sending it again cannot add twice. */
export function useRetriedPost() {
    const unanswered = useRef(null);
    return async (path, body) => {
        const request = JSON.stringify([path, body]);
        if (unanswered.current?.request !== request) unanswered.current = { request, key: newIdempotencyKey() };
        const answer = await http.post(path, body, { idempotencyKey: unanswered.current.key });
        unanswered.current = null;
        return answer;
    };
}
