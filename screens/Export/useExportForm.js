import { useState } from 'react';

import { projects } from '../../data/storage/projects.js';
import { useExportStore } from '../../data/store/exportStore.js';
import {
    EXPORT_DEFAULTS,
    isVoxelSize,
    VOXEL_SIZE_RANGE,
} from '../../engine/formats/exportSettings.js';
import { formatById } from '../../engine/formats/index.js';
import { parseNumber } from '../../engine/parseNumber.js';
import { Refusal } from '../../engine/Refusal.js';
import { useCommittedText } from '../../hooks/useCommittedText.js';

function readVoxelSize(text) {
    const metres = parseNumber(text);
    if (!isVoxelSize(metres)) throw new Refusal('exporting.voxelSizeRange', VOXEL_SIZE_RANGE);
    return metres;
}

function storeVoxelSize(project, text) {
    const metres = readVoxelSize(text);
    projects.setVoxelSize(project.id, metres);
    useExportStore.setState({ voxelSizeM: metres });
}

/** The Export screen's choices. `settings.voxelSizeM` is null while its text is no valid size. */
export function useExportForm(project, onChange) {
    const remembered = useExportStore();
    const [scope, setScope] = useState(EXPORT_DEFAULTS.scope);
    const field = useCommittedText(
        project.voxelSizeM,
        (text) => storeVoxelSize(project, text),
        readVoxelSize,
    );
    const voxelSizeM = field.error ? null : readVoxelSize(field.value);
    const chosen = formatById(remembered.format);
    const upAxis = chosen.holds === 'mesh' ? remembered.upAxis : chosen.upAxis;

    const changing = (apply) => (value) => {
        apply(value);
        onChange();
    };
    return {
        settings: { ...remembered, scope, voxelSizeM, upAxis },
        voxelSizeField: { ...field, onChangeText: changing(field.onChangeText) },
        setScope: changing(setScope),
        setFormat: changing((format) => {
            // A Z-up left over from an OBJ would lay a GLB on its side.
            const { holds, upAxis: expected } = formatById(format);
            const resets = holds === 'mesh' && expected !== undefined;
            useExportStore.setState(resets ? { format, upAxis: expected } : { format });
        }),
        setUpAxis: changing((axis) => useExportStore.setState({ upAxis: axis })),
    };
}
