/** The demo prints a code where a real adapter would send it. */
export const createLocalSendCode = () => async (to, code) => {
    process.stdout.write(`Demo code for ${to}: ${code}\n`);
};
