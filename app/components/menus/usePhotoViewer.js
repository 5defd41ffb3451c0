import { useState } from 'react';
import MediaViewer from '../media/MediaViewer';

/** `[viewer, openPhoto]`: render the first, and call the second with a dish's photo. */
export function usePhotoViewer() {
    const [photo, setPhoto] = useState(null);
    return [photo && <MediaViewer media={[photo]} index={0} onClose={() => setPhoto(null)} />, setPhoto];
}
