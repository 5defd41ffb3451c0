export const colors = {
    window: '#0F0B12',
    ground: '#201925',
    card: '#2A1E30',
    row: 'rgba(42, 30, 46, 0.6)',
    scrim: 'rgba(0, 0, 0, 0.65)',
    clear: 'transparent',

    text: '#FFFFFF',
    secondary: '#B8A5C4',
    link: '#C084FC',
    onChip: '#E9D5FF',
    onBright: '#1A1020',

    primary: '#9333EA',
    // For active icons and glow only: it fails contrast as text.
    accent: '#CC31E8',
    accentTint: 'rgba(204, 49, 232, 0.15)',
    accentLine: 'rgba(204, 49, 232, 0.4)',
    rule: '#B954EC',

    success: '#10B981',
    warning: '#FBBF24',
    warningTint: 'rgba(251, 191, 36, 0.15)',
    danger: '#FF6B6B',
    dangerTint: 'rgba(255, 107, 107, 0.12)',
    saved: '#D4AF37',

    chip: 'rgba(147, 51, 234, 0.15)',
    chipBorder: 'rgba(147, 51, 234, 0.3)',
    field: 'rgba(255, 255, 255, 0.05)',
    raised: 'rgba(255, 255, 255, 0.1)',
    border: 'rgba(255, 255, 255, 0.1)',
    handle: 'rgba(255, 255, 255, 0.3)',

    white: '#FFFFFF',
    black: '#000000',
};

export const gradients = {
    button: ['#9333EA', '#7C3AED'],
    rule: ['#B954EC', '#667EEA', '#B954EC'],
};

/** Values for `boxShadow`. */
export const glows = {
    button: '0 4px 14px rgba(147, 51, 234, 0.4)',
    accent: '0 0 10px rgba(204, 49, 232, 0.5)',
    floating: '0 8px 24px rgba(0, 0, 0, 0.5)',
};
