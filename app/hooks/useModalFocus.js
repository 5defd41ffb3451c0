/** A phone has no Tab or Escape key to look after. */
export function useModalFocus() {}
