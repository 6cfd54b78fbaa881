import { rigScene } from './sceneRig.js';

/** The painted faces in a paint table, by tile key, with their texels from the atlas. */
function facesIn(table, atlas) {
    const faces = {};
    for (let at = 0; at < table?.length; at += 4) {
        const [key, atlasSlot, tint, shares] = table.subarray(at, at + 4);
        if (shares !== 0) faces[key - 1] = { tint, shares, texels: atlas.get(atlasSlot) ?? null };
    }
    return faces;
}

/**
 * rigScene, with `render chunks()` giving what the renderer has been told, in a form that does not depend
 * on how it came about, and `sent` listing each batch of messages. It is disposed after `test`.
 */
export function mirrorScene(test, document, options) {
    const slots = new Map();
    const atlas = new Map();
    const sent = [];

    function hear({ type, ...message }) {
        if (type === 'clearMemory') slots.clear();
        if (type === 'renderChunk')
            slots.set(message.slot, { ...slots.get(message.slot), ...message });
        if (type === 'dropRenderChunks') message.slots.forEach((slot) => slots.delete(slot));
        const { words } = message;
        message.atlasSlots?.forEach((atlasSlot, at) =>
            atlas.set(atlasSlot, new Uint16Array(words.slice(128 * at, 128 * at + 128).buffer)),
        );
        message.indexes?.forEach((index, at) =>
            slots.get(message.slot).paint.set(words.subarray(4 * at, 4 * at + 4), 4 * index),
        );
    }

    const onSend = (messages) => {
        sent.push(messages);
        messages.forEach(hear);
    };
    const rig = rigScene(document, { ...options, onSend });
    test.after(rig.scene.dispose);
    const describe = ({ object, origin, lod0, coarseLods, paint }) => [
        `${object} ${origin}`,
        { lod0, coarseLods, faces: facesIn(paint, atlas) },
    ];
    const renderChunks = () => Object.fromEntries([...slots.values()].map(describe));
    return Object.assign(rig, { sent, renderChunks });
}
