import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { projects } from '../storage/projects.js';
import { settingsStorage } from '../storage/settings.js';
import { showToast } from './toastStore.js';

/**
 * `index` lists the projects as library.js describes them, last edited first, and is null until
 * something is known. The stored copy only fills the screen until the folders have been read.
 */
export const useProjectIndexStore = create(
    persist(() => ({ index: null, revision: 0 }), {
        name: 'project-index',
        storage: settingsStorage,
        partialize: ({ index }) => ({ index }),
        merge: (stored, current) =>
            current.index === null && Array.isArray(stored?.index)
                ? { ...current, index: stored.index }
                : current,
    }),
);

let latestRequest = 0;

export async function refreshProjectIndex() {
    const request = ++latestRequest;
    const found = await projects.list().catch(() => showToast('projects.unreadable'));
    if (request !== latestRequest) return;
    useProjectIndexStore.setState(({ index, revision }) => {
        const known = index ?? [];
        // A damaged project keeps the name it was last seen with.
        const recalled = (project) =>
            project.problem === null
                ? project
                : {
                      ...project,
                      ...known.find(({ id }) => id === project.id),
                      problem: project.problem,
                  };
        const listed = found?.map(recalled).sort((a, b) => b.updatedAt - a.updatedAt);
        return { index: listed ?? known, revision: revision + 1 };
    });
}
