import * as paint from '../../../engine/paint/index.js';
import { cellAt, tileCellIndex } from '../../../engine/project/lattice.js';
import { directionToWorld, toWorld, transformOf } from '../../../engine/project/transform.js';
import { withSwatches } from '../../../engine/swatches/swatches.js';
import { add, normalise, times } from '../../../engine/vector.js';
import { takeArea } from '../painting.js';
import { chunksOf, setBlock } from '../projects.js';

const LETTER = { width: 3, height: 3, bits: [1, 1, 1, 0, 1, 0, 0, 1, 0] };
const MIDDLE = { x: 24, y: 24 };

const somePoint = (random) => ({ x: random.between(8, 40), y: random.between(8, 40) });

/** Looks at a cell from a random slant, at 16 points a block, or at its face on the flat canvas. */
function someView({ project, objectId, random, someCell }, cell = someCell()) {
    const transform = transformOf(project.objects.get(objectId));
    const slant = normalise([0.5, 0.6, 1].map((part) => part * random.pick([-1, 1])));
    const eye = add(add(cell, [0.5, 0.5, 0.5]), times(slant, -9));
    const rayAt = ({ x, y }) => ({
        origin: toWorld(transform, add(eye, [(x - MIDDLE.x) / 16, (MIDDLE.y - y) / 16, 0])),
        direction: directionToWorld(transform, slant),
    });
    const view = paint.viewportView(project, rayAt, [0, 1, 0]);
    const anchor = random.next() < 0.25 && paint.anchorAt(view, MIDDLE);
    const unfolding = anchor && paint.unfold(project, anchor);
    return unfolding ? paint.flatView(unfolding) : view;
}

function viewOfPaint(model) {
    const cellsOf = ({ origin, tiles }) =>
        [...tiles.keys()].map((key) => cellAt(origin, tileCellIndex(key)));
    return someView(model, model.random.pick(chunksOf(model).flatMap(cellsOf).sort()));
}

const inTray = ({ project, random }, kind) =>
    random.pick(paint.trayOf(project).flatMap((item) => item[kind] ?? [])) ?? null;

function someStencil(model) {
    const { pick } = model.random;
    const direction = pick(Object.keys(paint.STRIPE_DIRECTIONS));
    return pick([
        { kind: 'speckle', density: 0.4, grain: pick(paint.SPECKLE_GRAINS) },
        { kind: 'stripes', width: 2, gap: 3, direction },
        { kind: 'edges', side: pick(['outer', 'inner']), width: pick([1, paint.WIDEST_EDGE]) },
        inTray(model, 'tile'),
    ]);
}

function someSettings(model) {
    const { random, axes, someColour } = model;
    const switches = ['snap', 'wrap', 'filled', 'anyColour', 'keepToFace'];
    return {
        ...Object.fromEntries(switches.map((name) => [name, random.next() < 0.4])),
        colour: someColour(),
        endColour: someColour(),
        size: random.between(1, 16),
        shape: random.pick(['round', 'square']),
        hardness: random.pick([1, 1, 0.5]),
        stencil: random.next() < 0.4 ? someStencil(model) : null,
        mirror: axes,
        opacity: random.pick([1, 1, 0.4]),
        shade: random.pick([null, null, null, ...paint.SHADES]),
        fillMode: random.pick(paint.FILL_MODES),
    };
}

const dragWith =
    (begin, fixed, viewOf = someView) =>
    (model) => {
        const { document, random, run } = model;
        const settings = { ...someSettings(model), ...fixed };
        run('paint', (edit) => {
            const tool = begin(edit, viewOf(model), settings, somePoint(random));
            for (let moves = 0; moves < 2; moves++) {
                tool?.move(somePoint(random));
                document.openEdit().show();
            }
            tool?.end();
        });
    };

function gradient(model) {
    const { random, run } = model;
    const fixed = { fillMode: random.pick(paint.FILL_AREAS) };
    if (random.next() < 0.5) return dragWith(paint.beginGradient, fixed)(model);
    const settings = { ...someSettings(model), ...fixed };
    const ends = [somePoint(random), somePoint(random)];
    return run('fill', (edit) => paint.fill(edit, someView(model), settings, ...ends));
}

const fill = (model) =>
    model.run('fill', (edit) => paint.fill(edit, someView(model), someSettings(model), MIDDLE));

/** Shows lettering or a stamp in one place, and leaves it in another. */
function putDown(model, begin, picture, lifted) {
    const { document, random, run } = model;
    const anchors = [0, 1].map(() => paint.anchorAt(someView(model), somePoint(random)));
    run('paint', (edit) => {
        const placer = begin(edit, someSettings(model), lifted);
        for (const anchor of anchors.filter(Boolean)) {
            placer.show(picture, anchor, random.between(0, 3));
            document.openEdit().show();
        }
        placer.end();
    });
}

function markPaint(model) {
    const view = viewOfPaint(model);
    const to = { x: model.random.between(24, 46), y: model.random.between(24, 46) };
    return takeArea(view, { x: 18, y: 18 }, to);
}

function stamp(model) {
    const kept = model.random.next() < 0.5 && inTray(model, 'picture');
    const { picture, source } = kept
        ? { picture: paint.flipPicture(kept) }
        : (markPaint(model) ?? {});
    if (picture) putDown(model, paint.beginStamp, picture, model.random.pick([source, undefined]));
}

function keepExtra(model) {
    const { document, project, random, someColour } = model;
    const kind = random.pick(['swatches', 'picture', 'tile']);
    if (kind === 'swatches') {
        document.setExtra(kind, withSwatches(project.extras.swatches ?? [], [someColour().rgb]));
        return;
    }
    const item =
        kind === 'tile' ? paint.pickTile(viewOfPaint(model), MIDDLE) : markPaint(model)?.picture;
    if (item) document.setExtra('tray', paint.withItem(paint.trayOf(project), { [kind]: item }));
}

function abandon(model) {
    const { document, objectId, random, someCell, someColour } = model;
    const { edit, show, cancel } = document.begin('paint');
    try {
        paint
            .beginStroke(edit, someView(model), someSettings(model), MIDDLE)
            .move(somePoint(random));
        show();
        setBlock(edit, objectId, ...someCell(), edit.colourIndex(someColour()));
    } finally {
        cancel();
    }
}

export const PAINTING = {
    stroke: dragWith(paint.beginStroke),
    eraser: dragWith(paint.beginStroke, { colour: null, size: 16 }, viewOfPaint),
    line: dragWith(paint.beginLine),
    shape: (model) => dragWith(model.random.pick([paint.beginBox, paint.beginOval]))(model),
    fill,
    gradient,
    text: (model) => putDown(model, paint.beginText, LETTER),
    stamp,
    extra: keepExtra,
    abandon,
};
