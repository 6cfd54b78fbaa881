import { useCallback, useEffect } from 'react';

import { useEditorStore } from '../../../../data/store/editorStore.js';
import { followBlockSteps, useSelectStore } from '../../../../data/store/selectStore.js';
import { blocksBox } from '../../../../engine/blocks/blockSelection.js';
import { maskSurface } from '../../../../engine/blocks/maskSurface.js';
import { volumeOf } from '../../../../engine/project/project.js';
import { toLocal, transformOf } from '../../../../engine/project/transform.js';
import { useJobResult } from '../../../../hooks/useJobResult.js';
import ActiveOutline from '../../Stage/ActiveOutline.js';
import { boxLines, shiftPoints, YELLOW } from '../highlight.js';
import MoveGizmo from './MoveGizmo.js';

/** A selection with a more broken surface than this shows only its box. */
const MOST_TRIANGLES = 8000;
const TINT = [YELLOW[0], YELLOW[1], YELLOW[2], 0.5];

/** Tints the selected blocks, and gives them a box and the arrows. They last for as long as it does. */
export default function BlocksOverlay({ stage }) {
    const { document, scene } = stage;
    const { project } = document;
    const blocks = useSelectStore((state) => state.blocks);
    const shift = useSelectStore((state) => state.shift);
    useEditorStore((state) => state.treeRevision);
    useEffect(() => followBlockSteps(document), [document]);

    const surface = useJobResult(
        useCallback(
            function* () {
                if (blocks === null) return null;
                const volume = volumeOf(project, blocks.objectId);
                return {
                    blocks,
                    triangles: yield* maskSurface(volume, blocks.mask, MOST_TRIANGLES),
                };
            },
            [project, blocks],
        ),
    );

    useEffect(() => {
        const object = project.objects.get(blocks?.objectId);
        if (object === undefined) return undefined;
        const { id: objectId } = object;
        const offset = shift && toLocal({ ...transformOf(object), position: [0, 0, 0] }, shift);
        const lines = shiftPoints(boxLines(blocks.bounds), offset);
        const triangles = shiftPoints(
            (surface?.blocks === blocks && surface.triangles) || [],
            offset,
        );
        scene.setOverlay('blocks', { objectId, triangles, colour: TINT });
        scene.setOverlay('blocksBox', { objectId, lines, colour: YELLOW, width: 2, onTop: true });
        return () => ['blocks', 'blocksBox'].forEach((name) => scene.setOverlay(name, null));
    }, [scene, project, blocks, surface, shift]);

    return blocks === null ? (
        <ActiveOutline stage={stage} />
    ) : (
        <MoveGizmo stage={stage} box={blocksBox(project, blocks)} />
    );
}
