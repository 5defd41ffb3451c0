import { DAY_MS } from '@city-plans/rules/constants.js';
import { useEffect } from 'react';
import { useBanner } from '../context/BannerContext';
import { useSession } from '../context/SessionContext';
import { http } from '../services/http';
import { logger } from '../services/logger';
import { openScreen } from '../services/navigation';
import { invalidate } from '../services/queryClient';
import { accountKey } from '../services/storage';
import { usePagedQuery } from './useApi';
import { usePreference } from './usePreference';

export function useNotices() {
    const { isSignedIn } = useSession();
    const notices = usePagedQuery(['notices'], '/notices', { enabled: isSignedIn });
    return { ...notices, unread: notices.items.filter((notice) => !notice.readAt) };
}

export function markNoticesRead() {
    http.post('/notices/read', undefined, { background: true }).then(() => invalidate([['notices']]), logger.warn);
}

export const openNotice = ({ data }) => openScreen(data?.screen ?? 'Notices', data?.params);

// More than this at once would hold the top of the screen for too long.
const MOST_BANNERS = 2;

const isNews = ({ createdAt }) => Date.now() - Date.parse(createdAt) < 7 * DAY_MS;

/** Drops a banner for each recent unread notice, once, whether it came live or while the app was closed. */
export function useNoticeBanners() {
    const { unread } = useNotices();
    const { showBanner } = useBanner();
    const [announced, setAnnounced, isLoaded] = usePreference(accountKey('announcedNotices'), []);

    useEffect(() => {
        const fresh = unread.filter((notice) => isNews(notice) && !announced.includes(notice.id));
        if (!isLoaded || fresh.length === 0) return;
        setAnnounced(unread.map((notice) => notice.id));

        if (fresh.length > MOST_BANNERS) {
            const title = `${fresh.length} new notices`;
            showBanner({ title, body: fresh[0].title, onPress: () => openScreen('Notices') });
            return;
        }
        for (const notice of fresh.reverse()) {
            showBanner({ title: notice.title, body: notice.body, onPress: () => openNotice(notice) });
        }
    }, [unread, announced, isLoaded, setAnnounced, showBanner]);
}
