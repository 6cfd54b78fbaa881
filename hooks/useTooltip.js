import { useEffect, useMemo, useRef } from 'react';
import { create } from 'zustand';

const DELAY_MS = 500;
// Long enough to read what the finger had covered.
const LINGER_MS = 900;

/** `tooltip` is null, or a `label` with the `{ x, y, width, height }` of its `icon` in the window. */
export const useTooltipStore = create(() => ({ tooltip: null }));

/** Names the view that takes `ref` as `label`: at once, soon, or no longer. */
export function useTooltip(label) {
    const ref = useRef(null);
    const timer = useRef(undefined);

    const tooltip = useMemo(() => {
        const isShown = () => useTooltipStore.getState().tooltip?.owner === ref;
        function after(delay, action) {
            clearTimeout(timer.current);
            timer.current = setTimeout(action, delay);
        }
        function show() {
            clearTimeout(timer.current);
            ref.current?.measureInWindow((x, y, width, height) => {
                const icon = { x, y, width, height };
                if (ref.current) useTooltipStore.setState({ tooltip: { owner: ref, label, icon } });
            });
        }
        function hide() {
            clearTimeout(timer.current);
            if (isShown()) useTooltipStore.setState({ tooltip: null });
        }
        return {
            isShown,
            show,
            hide,
            showSoon: () => after(DELAY_MS, show),
            hideSoon: () => (isShown() ? after(LINGER_MS, hide) : hide()),
        };
    }, [label]);

    useEffect(() => tooltip.hide, [tooltip]);
    return [ref, tooltip];
}
