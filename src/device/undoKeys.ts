/** React Native reports no hardware keys outside a text input, so a phone has only the buttons. */
export const onUndoKeys: (undo: () => void, redo: () => void) => () => void = () => () => {};
