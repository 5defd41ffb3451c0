import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../../styles';
import { countOf, joinFacts } from '../../../utils/words';
import Button from '../../Button';
import Note from '../../Note';
import SectionHeading from '../../SectionHeading';
import Text from '../../Text';

const AT_FIRST = 4;
const MORE = 50;

export default function ProblemRows({ problems }) {
    const [shown, setShown] = useState(AT_FIRST);
    if (problems.length === 0) return null;

    return (
        <View style={layout.stack}>
            <SectionHeading title={`${countOf(problems.length, 'problem')} to check`} />
            {problems.slice(0, shown).map(({ sheet, row, message }, index) => (
                <Note key={index} tone="warning">{`${joinFacts(sheet, `Row ${row}`)}: ${message}`}</Note>
            ))}
            {problems.length > shown && (
                <Button variant="link" title="Show more problems" onPress={() => setShown(shown + MORE)} />
            )}
            <Text variant="meta">
                An item with a doubtful price is saved without one. Fix the file and choose it again, or set the price
                afterwards.
            </Text>
        </View>
    );
}
