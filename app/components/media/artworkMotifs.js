// Backdrops for a 400 × 250 canvas. Each is three outlines: `lit` behind the emblem, then `far` and `near` in shade.

const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');
const dot = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const spread = (index, step, range) => (index * index * step + index * 37) % range;

const ROOFS = ['h30', 'l15-12l15 12', 'h5a10 12 0 0 1 20 0h5', 'h8v-8h14v8h8', 'h9l6-26l6 26h9'];
const roofs = (base, step) =>
    `M-10 250${repeat(14, (index) => `V${base - spread(index + 2, step, 34)}${ROOFS[(index * step) % ROOFS.length]}`)}V250Z`;

const ray = (index) => {
    const [from, to] = [0, 0.5].map((edge) => ((index + edge) * Math.PI) / 10);
    return `M200 120${[from, to].map((angle) => `L${200 + 300 * Math.cos(angle)} ${120 + 300 * Math.sin(angle)}`).join('')}Z`;
};

const scallops = (y, radius, shift) =>
    `M${-shift} 250V${y}${repeat(12, () => `a${radius} ${radius} 0 0 1 ${2 * radius} 0`)}V250Z`;

const arch = (x, half, top) => `M${x - half} 250V${top + half}a${half} ${half} 0 0 1 ${2 * half} 0V250Z`;

const stars = repeat(26, (index) => dot(spread(index, 53, 400), spread(index, 29, 150), 1 + (index % 3) * 0.7));

const petals = (x, y) =>
    `M${x} ${y}q0-22 22-22q0 22-22 22q22 0 22 22q-22 0-22-22q0 22-22 22q0-22 22-22q-22 0-22-22q22 0 22 22`;

export const MOTIFS = [
    { lit: stars, far: roofs(200, 7), near: roofs(238, 13) },
    { lit: repeat(20, ray), far: scallops(232, 34, 38), near: scallops(258, 34, 72) },
    {
        lit: `${stars}${dot(200, 120, 104)}`,
        far: 'M0 170Q80 130 170 186T400 160V250H0Z',
        near: 'M0 226Q110 180 220 214T400 196V250H0Z',
    },
    {
        lit: repeat(40, (index) => petals((index % 8) * 50 + 25, Math.floor(index / 8) * 50 + 25)),
        far: 'M0 110Q60 250 260 250H0ZM400 130Q350 0 170 0H400Z',
        near: 'M0 180Q40 250 150 250H0ZM400 66Q370 0 270 0H400Z',
    },
    {
        lit: repeat(3, (index) => arch(50 + index * 150, index === 1 ? 84 : 50, index === 1 ? 22 : 70)),
        far: `M0 206H400v5H0Z${repeat(34, (index) => `M${index * 12} 211h4v28h-4Z`)}`,
        near: 'M0 236H400V250H0Z',
    },
];
