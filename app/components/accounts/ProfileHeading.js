import { findCity } from '@city-plans/rules/cities/index.js';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../styles';
import { joinFacts } from '../../utils/words';
import Avatar from '../Avatar';
import Text from '../Text';

export default function ProfileHeading({ person }) {
    return (
        <>
            <View style={styles.identity}>
                <Avatar person={person} size={72} />
                <View style={layout.fill}>
                    <Text variant="title">{person.displayName}</Text>
                    <Text variant="meta">{joinFacts(`@${person.handle}`, findCity(person.city)?.name)}</Text>
                </View>
            </View>
            {person.bio ? <Text>{person.bio}</Text> : null}
        </>
    );
}

const styles = StyleSheet.create({
    identity: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
});
