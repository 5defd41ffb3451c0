/**
 * LIKE patterns for everything that `typed` could have meant with one letter wrong, missing, extra or swapped.
 * Folded text holds no wildcards of its own.
 */
export function typoPatterns(typed) {
    const letters = [...typed];
    const patterns = letters.flatMap((letter, at) => [
        letters.toSpliced(at, 1, '_'),
        letters.toSpliced(at, 0, '_'),
        letters.toSpliced(at, 1),
        letters.toSpliced(at, 2, letters[at + 1] ?? '', letter),
    ]);
    return [...new Set([...patterns.map((pattern) => pattern.join('')), `${typed}_`])];
}

/** Two stretches of `typed`, a letter apart. One typo, even a swap, leaves at least one of them whole. */
export function halvesOf(typed) {
    const letters = [...typed];
    const middle = Math.floor(letters.length / 2);
    return [letters.slice(0, middle).join(''), letters.slice(middle + 1).join('')];
}
