import { FormikContext } from 'formik';
import { useContext, useLayoutEffect } from 'react';
import { SheetContext } from '../context/SheetContext';
import { useIsLargeText } from '../hooks/useTextScale';

/** The last thing in a Sheet: it stays in view while the rest scrolls, unless large text leaves no room for that. */
export default function SheetFooter({ children }) {
    const { setFooter } = useContext(SheetContext);
    const form = useContext(FormikContext);
    const isPinned = !useIsLargeText();

    useLayoutEffect(() => {
        if (!isPinned) return undefined;
        setFooter(<FormikContext value={form}>{children}</FormikContext>);
        return () => setFooter(null);
    }, [isPinned, setFooter, form, children]);

    return isPinned ? null : children;
}
