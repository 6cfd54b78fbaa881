// Ways to each kind of work, which chance alone would seldom get to. A step is a control's name, which
// is passed over if it is not on screen, or in lower case one of GESTURES. Bars part alternatives.

const PAINT = 'Paint, More tools';
const REACH = 'One|All|Ring|-';

const ROUTES = [
    'Done, Place, tap, tap, Keep square',
    'Done, Place|Erase, holdAndDrag, grip',
    `Done, Push, Nudge, What to nudge, Auto|Face|Edge|Corner, ${REACH}, drag`,
    `Done, Push, Slope, Pitch, 1:1|1:2|1:4, ${REACH}, drag`,
    `Done, Push, Extrude, ${REACH}, drag`,
    'Done, Push, Nudge|Slope|Extrude, holdAndDrag, drag',
    'Done, Push, Smooth, Smooth all|-|-, drag, Square up, drag',
    'Done, Push, Slope, drag, Place, tap, Keep square',
    'Done, Select, Objects, tap, Duplicate|Flip|Turn, grip, Duplicate|-',
    'Done, Select, Objects, Add to selection|-, holdAndDrag, tap, Merge|Turn|Flip',
    'Done, Select, Blocks, tap|holdAndDrag, grip, Duplicate|Flip|Turn|Make object',
    'Done, Select, Blocks, Select by colour|Take from selection, tap, Recolour, Red|Blue',
    'Done, Select, Blocks, holdAndDrag, Delete, Undo, grip',
    'Done, Cut, tap, tap',
    'Done, Place, Mirror, tap|grip',
    'Done, Push, Mirror, Mirror settings, Mirror along Y|Mirror along Z|Centre|Swap half, Make symmetric',
    'Views, Front|Side|Top|Bottom|Rear, tap|drag',
    'Views, Orthographic|Solo|Flat light|Help, Close',
    'Solo on',
    'Paint, Brush|Eraser|Line, drag',
    `${PAINT}, Box|Oval, Filled|-, drag`,
    `${PAINT}, Gradient, Swap colours|-, drag`,
    `${PAINT}, Darken|Lighten, Close, Brush, drag`,
    'Paint, Fill, Fill mode, Face|Plane|Across|Blocks|Everywhere, Any colour|-, tap',
    'Paint, Stencil, None|None|Stripes|Wood grain|Outer edges|Inner corners, Close, Fill|Brush, tap',
    'Paint, Text, Lettering, drag, Turn|Red|Undo, Apply|Cancel|-',
    `Paint, Brush, drag, ${PAINT}, Stamp, Mark area, drag, Copy|Move, drag, Flip|Turn, Apply|-`,
    `${PAINT}, Stamp, Import PNG, tap, Apply|-`,
    `${PAINT}, Stamp, Tray, Stamp 1|Tile 1|Tile 2, tap`,
    'Paint, Fill, tap, Pick tile, tap, tap',
    'Paint, Brush, tap, Flat canvas, drag, pinch, Face above|Zoom in, drag, Flat canvas|View|-',
    'Paint, Colour picker, Glass|Metal|Emissive|Matte, Add to palette, Close, drag',
    'Paint, Colour picker, Palette, Remove from palette|Move swatch right|Replace swatch|Export palette',
    'Paint, Colour picker, Import palette, Undo palette change|Add starter colours|-',
    'Effects, Add Bevel|Add Roughen',
    'Layers, Add object, Close, Done, Place, tap',
    'Layers, Add from, Steps|A .voxproj or .vox file|A .voxproj or .vox file, grip',
    'Layers, Edit object',
    'Stylus only',
];

export const someRoute = (random) =>
    `Close, ${random.pick(ROUTES)}`.split(', ').map((step) => random.pick(step.split('|')));
