import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useConfirm } from '../context/DialogContext';
import { SheetContext } from '../context/SheetContext';
import { useUnloadGuard } from './useUnloadGuard';

export const DISCARD_QUESTION = {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
};

/** Asks before the enclosing sheet, or else the screen, closes on unsaved work. */
export function useDiscardGuard(isUnsaved) {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const sheet = useContext(SheetContext);

    useUnloadGuard(isUnsaved);
    usePreventRemove(isUnsaved && !sheet, async ({ data }) => {
        if (await confirm(DISCARD_QUESTION)) navigation.dispatch(data.action);
    });

    useEffect(() => {
        sheet?.setUnsaved(isUnsaved);
        return () => sheet?.setUnsaved(false);
    }, [sheet, isUnsaved]);
}
