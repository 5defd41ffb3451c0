import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { messageOf } from '../services/ApiError';
import { motion } from '../styles';

const ActionsContext = createContext(null);
const CurrentContext = createContext(null);

/** Notices wait their turn. The answer to a tap (it has a `tone`) shows at once, in place of the last answer. */
function enqueue(queue, banner) {
    return banner.tone ? [banner, ...queue.filter(({ tone }) => !tone)] : [...queue, banner];
}

export function BannerProvider({ children }) {
    const [queue, setQueue] = useState([]);
    const current = queue[0] ?? null;

    const actions = useMemo(() => {
        const showBanner = (banner) => setQueue((waiting) => enqueue(waiting, banner));
        return {
            showBanner,
            showError(error) {
                const title = messageOf(error);
                if (title) showBanner({ title, tone: 'error' });
            },
            dismissBanner: (banner) => setQueue((waiting) => waiting.filter((other) => other !== banner)),
        };
    }, []);

    useEffect(() => {
        if (!current) return undefined;
        const timer = setTimeout(() => actions.dismissBanner(current), motion.bannerMs);
        return () => clearTimeout(timer);
    }, [current, actions]);

    return (
        <ActionsContext value={actions}>
            <CurrentContext value={current}>{children}</CurrentContext>
        </ActionsContext>
    );
}

export const useBanner = () => useContext(ActionsContext);
export const useCurrentBanner = () => useContext(CurrentContext);
