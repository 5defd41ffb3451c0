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
                    answer(value) {
                        setQueue((waiting) => waiting.filter((other) => other !== dialog));
                        resolve(value);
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

/**
 * Returns `confirm({title, message, confirmLabel, cancelLabel, destructive})`, which resolves with true or false.
 * `choices: [{label, value, variant}]` replace the confirming button, and resolve with their value.
 */
export const useConfirm = () => useContext(ConfirmContext);
export const useCurrentDialog = () => useContext(CurrentContext);
