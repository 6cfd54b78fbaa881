import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { projects } from '../../data/storage/projects.js';
import { useProjectIndexStore } from '../../data/store/projectIndexStore.js';
import { createDocument } from '../../engine/history/document.js';
import { blockCount } from '../../engine/project/bounds.js';
import { Refusal } from '../../engine/Refusal.js';
import { createAppScene } from '../../hooks/useScene.js';
import { EMPTY_VIEW } from '../../viewport/camera.js';
import Viewport from '../../viewport/Viewport.js';
import { captureThumbnail } from './captureThumbnail.js';

// A larger project would take long to mesh, and its last edit hardly shows on a card.
const MOST_BLOCKS = 2e6;

// Each state of a project is tried once, in case trying is what goes wrong.
const tried = new Set();

async function redraw({ id, updatedAt }, signal, setScene) {
    const old = await projects.readThumbnail(id);
    if (old?.updatedAt >= updatedAt) return;
    const { project } = await projects.read(id, { signal });
    if (signal.aborted) return;
    if (blockCount(project) > MOST_BLOCKS) {
        await projects.saveThumbnail(id, { png: old?.png ?? null, updatedAt });
        return;
    }
    const scene = createAppScene(createDocument(project));
    try {
        setScene(scene);
        const png = await captureThumbnail(project, scene, signal);
        await projects.saveThumbnail(id, { png, updatedAt });
    } finally {
        setScene(null);
        scene.dispose();
    }
}

async function redrawAll(index, signal, setScene) {
    for (const card of index) {
        const state = `${card.id} ${card.updatedAt}`;
        if (signal.aborted || card.problem || card.isUnsaved || tried.has(state)) continue;
        await redraw(card, signal, setScene).catch((error) => {
            if (!(error instanceof Refusal)) throw error;
        });
        if (!signal.aborted) tried.add(state);
    }
}

/** Redraws, out of sight, the pictures of projects that were closed too suddenly to do it. */
export default function StaleThumbnails() {
    const index = useProjectIndexStore((state) => state.index);
    const camera = useSharedValue(EMPTY_VIEW);
    const [scene, setScene] = useState(null);
    useEffect(() => {
        const leaving = new AbortController();
        const showScene = (shown) => leaving.signal.aborted || setScene(shown);
        redrawAll(index ?? [], leaving.signal, showScene);
        return () => {
            leaving.abort();
            setScene(null);
        };
    }, [index]);
    if (scene === null) return null;
    return (
        <View style={styles.hidden} aria-hidden>
            <Viewport scene={scene} camera={camera} style={styles.surface} />
        </View>
    );
}

const styles = StyleSheet.create({
    // Android gives no surface to a view that is wholly transparent.
    hidden: { position: 'absolute', width: 4, height: 4, opacity: 0.01, pointerEvents: 'none' },
    surface: { flex: 1 },
});
