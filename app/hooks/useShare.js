import { useBanner } from '../context/BannerContext';
import { apiUrl } from '../services/http';
import { shareLink } from '../services/share';

/** Returns `share(title, path)`, for a screen's web path such as `/app/place/ID`. */
export function useShare() {
    const { showBanner, showError } = useBanner();
    return (title, path) =>
        shareLink({ title, url: apiUrl(path) }).then(
            (copied) => copied && showBanner({ title: 'Link copied', tone: 'success' }),
            showError,
        );
}
