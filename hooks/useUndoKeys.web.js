import { useEffect } from 'react';

const OTHER_SCRIPT = /^(?!\p{Script=Latin})[\p{Letter}\p{Mark}]$/u;

/** A layout without Latin letters has its shortcuts where a QWERTY keyboard does. */
const letterOf = ({ key = '', code }) =>
    (OTHER_SCRIPT.test(key) ? code.replace('Key', '') : key).toLowerCase();

/** Ctrl or Cmd with Z undoes, and with Y or Shift+Z redoes. Text fields keep their own undo. */
export function useUndoKeys(document, enabled) {
    useEffect(() => {
        if (!enabled) return undefined;
        function onKeyDown(event) {
            const letter = letterOf(event);
            // Windows sends AltGr, which types letters, as Ctrl with Alt.
            const isShortcut = (event.ctrlKey || event.metaKey) && !event.altKey;
            const isOurs = isShortcut && (letter === 'z' || letter === 'y');
            if (!isOurs || event.target.tagName === 'INPUT') return;
            event.preventDefault();
            if (letter === 'y' || event.shiftKey) document.redo();
            else document.undo();
        }
        window.addEventListener('keydown', onKeyDown);
        return () => window.removeEventListener('keydown', onKeyDown);
    }, [document, enabled]);
}
