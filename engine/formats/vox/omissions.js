import { inBatches } from '../../jobs.js';
import { Refusal } from '../../Refusal.js';
import { RECORDS_A_STEP } from './usedRanges.js';

// What a file holds and its project does not, so that nothing is dropped in silence.

const NAMES_IN_A_WARNING = 12;

const listed = ([...ids]) =>
    ids.slice(0, NAMES_IN_A_WARNING).join(', ') + (ids.length > NAMES_IN_A_WARNING ? '...' : '');

/** A job that adds a model's voxels that are no blocks to the file's counts of them. */
export const countStrays = (file, { records, size }) =>
    inBatches(
        records.length,
        (from, to) => {
            for (let at = from; at < to; at++) {
                const record = records[at];
                if (record >> 24 === 0) file.emptyVoxels++;
                else if (
                    (record & 255) >= size[0] ||
                    ((record >> 8) & 255) >= size[1] ||
                    ((record >> 16) & 255) >= size[2]
                ) {
                    file.outsideVoxels++;
                }
            }
        },
        RECORDS_A_STEP,
    );

/** The models with voxels that no instance shows: an animation's later frames, and the others. */
function unusedModels(file, instances) {
    const used = new Set(instances.map(({ model }) => model));
    const unused = (model) => model?.records.length > 0 && !used.has(model);
    const all = file.models.filter(unused).length;
    const isOldAnimation = file.hasPack && file.nodes.size === 0;
    const frames = [...file.frameModelIds].filter((id) => unused(file.models[id])).length;
    return isOldAnimation ? { frames: all, others: 0 } : { frames, others: all - frames };
}

export function warningsOf(file, instances) {
    const { frames, others } = unusedModels(file, instances);
    const skipped = [
        ['vox.unknownChunks', file.unknown],
        ['vox.invalidChunks', file.invalid],
    ].filter(([, ids]) => ids.size > 0);
    const counted = [
        ['vox.laterFrames', frames],
        ['vox.laterKeyframes', file.laterKeyframes],
        ['vox.unplacedModels', others],
        ['vox.emptyVoxels', file.emptyVoxels],
        ['vox.outsideVoxels', file.outsideVoxels],
    ].filter(([, count]) => count > 0);
    // Some writers overstate a whole file's length, but those that write a scene write its palette.
    const mayBeCutOff =
        file.isShorterThanStated && file.nodes.size > 0 && file.colours.length === 0;
    return [
        ...skipped.map(([code, ids]) => ({ code, values: { names: listed(ids) } })),
        ...counted.map(([code, count]) => ({ code, values: { count } })),
        ...(mayBeCutOff ? [{ code: 'vox.mayBeCutOff', values: {} }] : []),
    ];
}

/** Why a file gave no block. */
export function nothingToImport(file) {
    const { emptyVoxels, outsideVoxels } = file;
    const skipped = [...file.unknown, ...file.invalid];
    if (outsideVoxels > 0) return new Refusal('vox.onlyOutside');
    if (emptyVoxels > 0) return new Refusal('vox.onlyEmpty');
    if (file.isShorterThanStated) return new Refusal('vox.cutOff');
    if (skipped.length > 0) return new Refusal('vox.noModelsRead', { names: listed(skipped) });
    const { others } = unusedModels(file, []);
    return others > 0 ? new Refusal('vox.nonePlaced') : new Refusal('vox.noModels');
}
