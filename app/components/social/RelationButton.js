import { useConfirm } from '../../context/DialogContext';
import { useSession } from '../../context/SessionContext';
import { useChangeRelation } from '../../hooks/usePeople';
import Button from '../Button';

/** Makes one of `useChangeRelation`'s changes towards a person, after asking any `question`. */
export default function RelationButton({ person, change, question, title, ...props }) {
    const { gate } = useSession();
    const confirm = useConfirm();
    const { mutate, isPending } = useChangeRelation(person.id);

    async function handlePress() {
        if (!question || (await confirm({ destructive: true, ...question }))) gate(() => mutate(change));
    }

    return (
        <Button
            variant="secondary"
            small
            title={title}
            label={`${title} ${person.displayName}`}
            busy={isPending}
            onPress={handlePress}
            {...props}
        />
    );
}
