/** React Native reports no hardware keys outside a text field; fingers undo and redo by tapping. */
export function useUndoKeys() {}
