const PATIENCE_MS = 5000;

export function makePoster({ uri }) {
    return new Promise((resolve, reject) => {
        const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true, src: uri });
        video.onerror = reject;
        video.onloadedmetadata = () => (video.currentTime = Math.min(0.1, video.duration / 2));
        video.onseeked = () => {
            const canvas = Object.assign(document.createElement('canvas'), {
                width: video.videoWidth,
                height: video.videoHeight,
            });
            canvas.getContext('2d').drawImage(video, 0, 0);
            canvas.toBlob(resolve, 'image/jpeg', 0.8);
        };
        setTimeout(() => reject(new Error('The video gave no frame')), PATIENCE_MS);
    });
}
