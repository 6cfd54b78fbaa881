import { useEffect } from 'react';

import { useToastStore } from '../data/store/toastStore.js';

/** Keeps toasts clear of so many points at the right of the window, for as long as it is mounted. */
export function useToastClearance(covered) {
    useEffect(() => {
        useToastStore.setState({ covered });
        return () => useToastStore.setState({ covered: 0 });
    }, [covered]);
}
