import { atOnce, runToEnd } from '../../jobs.js';
import { TILE_TEXELS } from '../../project/lattice.js';
import { remembered } from '../../remembered.js';
import { areaFinder } from '../anchor.js';
import { addMirrorImage } from '../fill/region.js';
import { createDraftSet, paintTexels } from '../ink/drafts.js';
import { createStencil, MASKED } from '../ink/ink.js';
import { createMirror } from '../ink/mirror.js';
import { createMixer } from '../ink/mixer.js';
import { withDefaults } from '../settings.js';
import { layingOn } from '../surface/decal.js';
import { forEachTexel } from '../surface/rows.js';
import { blockColourOf } from '../surface/surface.js';
import { slotsOver } from './markArea.js';

const blankInk = () => new Int32Array(TILE_TEXELS).fill(MASKED);

/** A picture's Ink on each face under it, and whether any of it found no texel. */
function inksOf({ windows, texels }, cells, indexes) {
    const inks = new Map();
    let isCut = false;
    let window = null;
    let ink = null;
    for (let cell = 0, end = cells.length; cell < end; cell++) {
        if (cells[cell] === 0) continue;
        if (windows[cell] === null) {
            isCut = true;
            continue;
        }
        if (windows[cell] !== window) {
            window = windows[cell];
            ink = remembered(inks, window.faceChart.face, blankInk);
        }
        ink[texels[cell]] = indexes[cells[cell] - 1];
    }
    return { inks, isCut };
}

/** A job that adds the mirror images of some inks, wherever the inks themselves leave room. */
function* addImages(inks, mirror) {
    const sources = [...inks].map(([face, ink]) => [face, new Int32Array(ink)]);
    for (const [source, ink] of sources) {
        for (const { face, images } of mirror.facesOpposite(source)) {
            const image = remembered(inks, face, blankInk);
            for (let texel = 0; texel < TILE_TEXELS; texel++) {
                const targets = ink[texel] === MASKED ? null : images[texel];
                for (let at = 0; targets !== null && at < targets.length; at++) {
                    if (image[targets[at]] === MASKED) image[targets[at]] = ink[texel];
                }
            }
        }
        yield 0;
    }
}

/**
 * Starts placing a stamp within an open edit. It is called as beginText is, with a Picture. The
 * texels of `lifted`, a source from markArea, are bared first, which makes the copy a move.
 */
export function beginStamp(edit, chosenSettings, lifted = new Map()) {
    const settings = withDefaults(chosenSettings, { hardness: 1, shade: null });
    const mirror = createMirror(edit, settings);
    const stencilOn = createStencil(settings, mirror);
    const mix = createMixer(edit, settings);
    const drafts = createDraftSet(edit);
    const { areaAt, surfaceOf } = areaFinder(edit);
    const indexesByColours = new Map();
    const bared = new Map();
    let isCut = false;

    lifted.forEach((rows, { surface, x, y, z, direction }) => {
        bared.set(surfaceOf(surface.objectId).findFace(x, y, z, direction), rows);
    });
    if (mirror !== null) runToEnd(addMirrorImage(bared, mirror));

    function indexesOf(colours) {
        edit.reserveColours(colours.length);
        return colours.map(edit.colourIndex);
    }

    function* showing(picture, anchor, turns = 0) {
        const area = areaAt(picture, anchor, turns);
        if (area === null) return new Map();
        const indexes = remembered(indexesByColours, picture.colours, () =>
            indexesOf(picture.colours),
        );
        yield 0;
        const layout = yield* layingOn(area);
        yield 0;
        const placed = inksOf(layout, slotsOver(layout, picture), indexes);
        const { inks } = placed;
        isCut = placed.isCut;
        if (mirror !== null) yield* addImages(inks, mirror);
        yield* drafts.redraw(new Set([...bared.keys(), ...inks.keys()]), (face, texels) => {
            if (bared.has(face)) forEachTexel(bared.get(face), (texel) => (texels[texel] = 0));
            if (!inks.has(face)) return;
            const rows = stencilOn?.(face) ?? face.geometry.visible;
            paintTexels(texels, rows, inks.get(face), blockColourOf(face), mix);
        });
        return layout.region;
    }

    function end() {
        mirror?.end(drafts.changedObjects());
        if (isCut) settings.warn('painting.cutOff');
    }

    return { showing, show: atOnce(showing), end };
}
