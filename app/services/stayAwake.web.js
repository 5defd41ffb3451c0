/** expo-keep-awake throws in a browser that refuses the wake lock. */
export function useStayAwake() {}
