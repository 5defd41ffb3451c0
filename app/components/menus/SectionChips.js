import { useEffect, useRef } from 'react';
import { space } from '../../styles';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

/** A chip for each section, which keeps the current one in sight as the menu scrolls. */
export default function SectionChips({ sections, currentId, onJump }) {
    const strip = useRef(null);
    const offsets = useRef({});

    useEffect(() => {
        strip.current?.scrollTo({ x: Math.max(0, (offsets.current[currentId] ?? 0) - 3 * space.lg) });
    }, [currentId]);

    return (
        // A browser reports no layout for a chip that only moved, so other sections make a new strip.
        <ChipRow key={sections.map(({ id }) => id).join()} ref={strip}>
            {sections.map(({ id, name }) => (
                <Chip
                    key={id}
                    title={name}
                    selected={id === currentId}
                    onPress={() => onJump(id)}
                    onLayout={({ nativeEvent }) => (offsets.current[id] = nativeEvent.layout.x)}
                />
            ))}
        </ChipRow>
    );
}
