import { createContext, useCallback, useContext, useState } from 'react';

const ConfirmContext = createContext(null);
const CurrentContext = createContext(null);

export function DialogProvider({ children }) {
    const [queue, setQueue] = useState([]);

    const confirm = useCallback(
        (question) =>
            new Promise((resolve) => {
                const dialog = {
                    ...question,
                    answer(isConfirmed) {
                        setQueue((waiting) => waiting.filter((other) => other !== dialog));
                        resolve(isConfirmed);
                    },
                };
                setQueue((waiting) => [...waiting, dialog]);
            }),
        [],
    );

    return (
        <ConfirmContext value={confirm}>
            <CurrentContext value={queue[0] ?? null}>{children}</CurrentContext>
        </ConfirmContext>
    );
}

/** Returns `confirm({title, message, confirmLabel, cancelLabel, destructive})`, which resolves with the answer. */
export const useConfirm = () => useContext(ConfirmContext);
export const useCurrentDialog = () => useContext(CurrentContext);
