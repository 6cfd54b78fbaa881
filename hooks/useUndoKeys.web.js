import { useEffect } from 'react';

/** Ctrl or Cmd with Z undoes, and with Y or Shift+Z redoes. Text fields keep their own undo. */
export function useUndoKeys(document, enabled) {
    useEffect(() => {
        if (!enabled) return undefined;
        function onKeyDown(event) {
            const key = event.key?.toLowerCase();
            const isOurs = (event.ctrlKey || event.metaKey) && (key === 'z' || key === 'y');
            if (!isOurs || event.target.tagName === 'INPUT') return;
            event.preventDefault();
            if (key === 'y' || event.shiftKey) document.redo();
            else document.undo();
        }
        window.addEventListener('keydown', onKeyDown);
        return () => window.removeEventListener('keydown', onKeyDown);
    }, [document, enabled]);
}
