import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { freeName } from '../../data/storage/projectNames.js';
import { projects } from '../../data/storage/projects.js';
import { refreshProjectIndex, useProjectIndexStore } from '../../data/store/projectIndexStore.js';

function followFolders() {
    refreshProjectIndex();
    const unsubscribe = projects.subscribe(refreshProjectIndex);
    // Another tab may have changed them meanwhile.
    const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') refreshProjectIndex();
    });
    return () => {
        unsubscribe();
        subscription.remove();
    };
}

/** The projects to show, each with a name, or null before anything is known. */
export function useProjectIndex() {
    const { t } = useTranslation();
    const index = useProjectIndexStore((state) => state.index);
    useFocusEffect(useCallback(() => followFolders(), []));
    if (index === null) return null;
    const names = index.map(({ name }) => name);
    return index.map((project) => {
        if (project.name !== null) return project;
        const name = freeName(t('projects.nameless'), names);
        names.push(name);
        return { ...project, name };
    });
}
