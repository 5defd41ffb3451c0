import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useGoingDates, useSetGoing } from '../../hooks/useMarks';
import { space } from '../../styles';
import Button from '../Button';
import GoingSheet from './GoingSheet';

/** For an event it switches on and off. For a place or an offer it asks which day. */
export default function GoingButton({ place, post }) {
    const target = place ?? post;
    const { gate } = useSession();
    const [isChoosing, setChoosing] = useState(false);
    const isGoing = useGoingDates(target.id).length > 0;
    const { mutate, isPending } = useSetGoing(target.id);
    const isEvent = post?.kind === 'event';

    return (
        <>
            <Button
                variant="secondary"
                title={isGoing ? 'Going' : "I'm going"}
                icon={isGoing ? Check : undefined}
                busy={isPending}
                onPress={() => gate(() => (isEvent ? mutate({ isGoing: !isGoing }) : setChoosing(true)))}
                style={styles.button}
            />
            {isChoosing && <GoingSheet target={target} onClose={() => setChoosing(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    button: { paddingHorizontal: space.sm },
});
