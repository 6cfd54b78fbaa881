import colours from './colours.js';
import common from './common.js';
import editor from './editor.js';
import edits from './edits.js';
import effects from './effects.js';
import exporting from './exporting.js';
import fileJob from './fileJob.js';
import importing from './importing.js';
import keepSquare from './keepSquare.js';
import layers from './layers.js';
import mirror from './mirror.js';
import paint from './paint.js';
import painting from './painting.js';
import projects from './projects.js';
import push from './push.js';
import render from './render.js';
import samples from './samples.js';
import sculpt from './sculpt.js';
import smooth from './smooth.js';
import select from './select.js';
import viewport from './viewport.js';
import views from './views.js';
import vox from './vox.js';

/** English, by area: the key 'common.locked' is `locked` in common.js. */
export default {
    colours,
    common,
    editor,
    edits,
    effects,
    exporting,
    fileJob,
    importing,
    keepSquare,
    layers,
    mirror,
    paint,
    painting,
    projects,
    push,
    render,
    samples,
    sculpt,
    smooth,
    select,
    viewport,
    views,
    vox,
};
