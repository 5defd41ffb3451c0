import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { http } from '../services/http';
import { queryClient } from '../services/queryClient';
import { formFile } from '../services/uploads';
import { useApiQuery, useWrite } from './useApi';
import { useRetriedPost } from './useRetriedPost';

export const useMenus = (venueId) => useApiQuery(['menus', venueId], `/venues/${venueId}/menus`);

/** Every change answers with the venue's menus as they now are. */
function useMenuWrite(venueId, send, options) {
    return useWrite(send, {
        onSuccess: (menus) => queryClient.setQueryData(['menus', venueId], menus),
        invalidates: [['place', venueId], ['venues']],
        scope: { id: `menus ${venueId}` },
        ...options,
    });
}

const REQUESTS = {
    addMenu: ({ id, ...body }, post) => post(`/venues/${id}/menus`, body),
    orderMenus: ({ id, ...body }) => http.put(`/venues/${id}/menus/order`, body),
    setMenuUrl: ({ id, ...body }) => http.put(`/venues/${id}/menu-url`, body),
    renameMenu: ({ id, ...body }) => http.patch(`/menus/${id}`, body),
    deleteMenu: ({ id }) => http.delete(`/menus/${id}`),
    addSection: ({ id, ...body }, post) => post(`/menus/${id}/sections`, body),
    orderSections: ({ id, ...body }) => http.put(`/menus/${id}/order`, body),
    renameSection: ({ id, ...body }) => http.patch(`/menu-sections/${id}`, body),
    deleteSection: ({ id }) => http.delete(`/menu-sections/${id}`),
    addItem: ({ id, ...body }, post) => post(`/menu-sections/${id}/items`, body),
    orderItems: ({ id, ...body }) => http.put(`/menu-sections/${id}/order`, body),
    editItem: ({ id, ...body }) => http.put(`/menu-items/${id}`, body),
    markSoldOut: ({ id, ...body }) => http.put(`/menu-items/${id}/sold-out`, body),
    deleteItem: ({ id }) => http.delete(`/menu-items/${id}`),
};

/**
 * The owner's changes, by their names above. `id` is the record changed, or the parent of the one added.
 * `change` shows its own failure; `save` rejects with it, for a form to show.
 */
export function useMenuEditing(venueId) {
    const post = useRetriedPost();
    const send = ([name, input]) => REQUESTS[name](input, post);
    const direct = useMenuWrite(venueId, send);
    const fromForm = useMenuWrite(venueId, send, { quiet: true });
    return {
        change: (name, input, options) => direct.mutate([name, input], options),
        save: (name, input) => fromForm.mutateAsync([name, input]),
        isChanging: direct.isPending,
    };
}

function uploadSpreadsheet(path, { file, roles, signal, ...query }) {
    const form = new FormData();
    form.append('file', formFile(file));
    const pairs = Object.entries(roles).map((pair) => pair.join(':'));
    return http.upload(path, form, { query: { ...query, roles: pairs }, signal });
}

/** What the server reads in a picked file, with the column `roles` that the owner has changed. */
export const useImportPreview = (venueId, file, roles) =>
    useQuery({
        queryKey: ['menuImport', venueId, file.uri, roles],
        queryFn: ({ signal }) => uploadSpreadsheet(`/venues/${venueId}/menus/import`, { file, roles, signal }),
        placeholderData: keepPreviousData,
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
    });

export const useImportConfirmation = (venueId) =>
    useMenuWrite(venueId, (input) => uploadSpreadsheet(`/venues/${venueId}/menus/import/confirm`, input), {
        quiet: true,
        success: 'Menu imported',
    });
