import { http } from '../services/http';
import { invalidate, queryClient } from '../services/queryClient';
import { useApiQuery, useWrite } from './useApi';
import { useUploads } from './useUploads';

/** A venue's photos and videos, with the owner's ways to change them. Each change shows at once. */
export function useGallery(venueId) {
    const key = ['gallery', venueId];
    const path = `/venues/${venueId}/media`;
    const query = useApiQuery(key, path);
    const showsCover = [['place', venueId], ['feed'], ['venues']];

    /** Gives the items as they were. */
    function show(change) {
        const before = queryClient.getQueryData(key)?.items ?? [];
        queryClient.cancelQueries({ queryKey: key });
        queryClient.setQueryData(key, (page) => ({ ...page, items: change(before) }));
        return before;
    }

    // With no signal the refetch waits, and a photo must not look deleted meanwhile.
    function undo(_error, _input, before) {
        show(() => before);
        query.refetch();
    }

    // Writes share a scope so that quick taps reach the server in order.
    const writing = { scope: { id: path }, invalidates: showsCover, onError: undo };
    const reorder = useWrite((items) => http.put(path, { ids: items.map((item) => item.id) }), {
        ...writing,
        onMutate: (items) => show(() => items),
    });
    const remove = useWrite(({ id }) => http.delete(`/media/${id}`), {
        ...writing,
        onMutate: ({ id }) => show((items) => items.filter((item) => item.id !== id)),
    });

    const uploader = useUploads({
        venueId,
        videos: true,
        onUploaded(media) {
            show((items) => [...items.filter((item) => item.id !== media.id), media]);
            invalidate(showsCover);
        },
    });

    function move(item, position) {
        const items = query.data.items.filter((each) => each !== item);
        items.splice(position, 0, item);
        reorder.mutate(items);
    }

    return { query, uploader, move, remove: remove.mutate };
}
